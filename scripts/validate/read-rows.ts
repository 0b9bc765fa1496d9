import { readFileSync } from 'node:fs';

import { z } from 'zod';

type Line = { text: string; location: string };

/** Omits blank lines. trim() also removes a byte order mark. */
function readLines(filePath: string): Line[] {
  const lines = readFileSync(filePath, 'utf8')
    .split(/\r\n?|\n/)
    .map((text, index) => ({ text: text.trim(), location: `${filePath}:${index + 1}` }))
    .filter(({ text }) => text !== '');
  if (lines.length === 0) throw new RangeError(`${filePath} is empty`);
  return lines;
}

export function readJsonLines<Row>(filePath: string): Row[] {
  return readLines(filePath).map(({ text, location }) => {
    try {
      return JSON.parse(text) as Row;
    } catch (error) {
      throw new SyntaxError(`${location} must be one JSON object: ${String(error)}`);
    }
  });
}

function splitCells({ text }: Line): string[] {
  return text.split(',').map((cell) => cell.trim());
}

/** Reads comma-separated, unquoted cells. rowSchema gets them by lower-case column name. */
export function readCsvRows<Row>(filePath: string, rowSchema: z.ZodType<Row>): Row[] {
  const [header, ...lines] = readLines(filePath);
  const columns = splitCells(header).map((column) => column.toLowerCase());
  if (columns.length < 2 || header.text.includes('"')) {
    throw new SyntaxError(
      `${header.location} must be unquoted column names separated by commas, received ${header.text}`,
    );
  }
  return lines
    .filter((line) => splitCells(line).some((cell) => cell !== ''))
    .map((line) => {
      const cells = splitCells(line);
      const { data, error } = rowSchema.safeParse(
        Object.fromEntries(columns.map((column, index) => [column, cells[index]])),
      );
      if (error) throw new TypeError(`${line.location}: ${line.text}\n${z.prettifyError(error)}`);
      return data;
    });
}
