import type { Logger } from 'drizzle-orm';

import type * as tables from '@/src/lib/database/tables';

export type TableName = (typeof tables)[keyof typeof tables]['_']['name'];

type TableAccess = { readTables: Set<TableName>; writtenTables: Set<TableName> };

// Drizzle quotes every table name, also in an sql`` template.
const READ_PATTERN = /\b(?:from|join)\s+"(\w+)"/gi;
const WRITE_PATTERN = /\b(?:into|update|delete from)\s+"(\w+)"/gi;

const activeRecordings = new Set<string[]>();

/** Every driver passes this to Drizzle, which calls it for each statement that it executes. */
export const statementLogger: Logger = {
  logQuery: (statement) => activeRecordings.forEach((statements) => statements.push(statement)),
};

function findTables(statements: string[], pattern: RegExp): Set<TableName> {
  const matches = [...new Set(statements)].join(';').matchAll(pattern);
  return new Set([...matches].map(([, tableName]) => tableName as TableName));
}

/** Runs the synchronous operation, and returns the tables that its statements named. */
export function trackTables<Value>(operation: () => Value): TableAccess & { value: Value } {
  const statements: string[] = [];
  activeRecordings.add(statements);
  try {
    return {
      value: operation(),
      readTables: findTables(statements, READ_PATTERN),
      writtenTables: findTables(statements, WRITE_PATTERN),
    };
  } finally {
    activeRecordings.delete(statements);
  }
}
