// package.json pins unpdf, because version 1.4 cannot list drawing operations on Node 20.
import { extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';

/** Grid lines, frames and markers have far fewer path values than this. */
const CURVE_MIN_VALUE_COUNT = 400;

/** Returns the text of each page, and the number of curves that the first page strokes. */
export async function readPdf(bytes: Buffer) {
  const { OPS } = await getResolvedPDFJS();
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text } = await extractText(pdf);
  const { fnArray, argsArray } = await (await pdf.getPage(1)).getOperatorList();
  const curves = argsArray
    .filter((_, index) => fnArray[index] === OPS.constructPath)
    .filter(
      ([operator, [values]]) => operator === OPS.stroke && values?.length > CURVE_MIN_VALUE_COUNT,
    );
  return { pageTexts: text.map((page) => page.replace(/\s+/g, ' ')), curveCount: curves.length };
}
