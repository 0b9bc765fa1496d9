import {
  BLOCK_GAP_PX,
  CONTENT_WIDTH_PX,
  HEADING_HEIGHT_PX,
  MIN_PAGE_SCALE,
  TEXT_STYLES,
} from '@/src/modules/reports/document/page-metrics';
import { html, type Html } from '@/src/shared/format/html';
import { estimateTextWidth } from '@/src/shared/theme/text-width';

/**
 * A part of the report that stays on one page. WebKit repeats no header when it prints, and
 * Android's print view runs no script, so pages are filled here from estimated heights.
 */
export type Block = { content: Html; heightPx: number };

type TextVariant = keyof typeof TEXT_STYLES;

export function splitIntoGroups<Item>(items: Item[], groupSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / groupSize) }, (_, groupIndex) =>
    items.slice(groupIndex * groupSize, (groupIndex + 1) * groupSize),
  );
}

/** Wraps at spaces with the widths of Inter, which is wider than the report's system fonts. */
export function estimateTextHeight(text: string, variant: TextVariant, widthPx: number): number {
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const spaceWidthPx = estimateTextWidth(' ', fontSize);
  let lineCount = 0;
  let remainingWidthPx = 0;
  for (const word of text.split(' ')) {
    const wordWidthPx = estimateTextWidth(word, fontSize);
    if (wordWidthPx > remainingWidthPx) {
      const wordLineCount = Math.ceil(wordWidthPx / widthPx);
      lineCount += wordLineCount;
      remainingWidthPx = wordLineCount * widthPx;
    }
    remainingWidthPx -= wordWidthPx + spaceWidthPx;
  }
  return lineCount * lineHeight;
}

export function buildText(
  text: string,
  variant: TextVariant = 'body',
  widthPx = CONTENT_WIDTH_PX,
): Block {
  return {
    content: html`<p class="${variant}">${text}</p>`,
    heightPx: estimateTextHeight(text, variant, widthPx),
  };
}

/** Joins blocks vertically, with gapPx between them. */
export function stackBlocks(optionalBlocks: (Block | null)[], gapPx = 0): Block {
  const blocks = optionalBlocks.filter((block) => block !== null);
  const items = blocks.map(
    ({ content }, index) =>
      html`<div style="margin-top: ${index > 0 ? gapPx : 0}px">${content}</div>`,
  );
  const gapsPx = Math.max(0, blocks.length - 1) * gapPx;
  return {
    content: html`${items}`,
    heightPx: blocks.reduce((sum, { heightPx }) => sum + heightPx, gapsPx),
  };
}

/** Each block must be built for COLUMN_WIDTH_PX. */
export function buildColumns(left: Block, right: Block | null): Block {
  return {
    content: html`<div class="columns">
      <div>${left.content}</div>
      <div>${right?.content}</div>
    </div>`,
    heightPx: Math.max(left.heightPx, right?.heightPx ?? 0),
  };
}

export function buildSection(title: string, ...blocks: (Block | null)[]): Block {
  return stackBlocks([
    { content: html`<h2>${title}</h2>`, heightPx: HEADING_HEIGHT_PX },
    ...blocks,
  ]);
}

/** Each page after the first starts with runningHeader. */
function fillPages(blocks: Block[], runningHeader: Block, pageHeightPx: number): Block[][] {
  const pages: Block[][] = [[]];
  let usedHeightPx = 0;
  for (const block of blocks) {
    if (usedHeightPx + block.heightPx + BLOCK_GAP_PX > pageHeightPx) {
      pages.push([runningHeader]);
      usedHeightPx = runningHeader.heightPx + BLOCK_GAP_PX;
    }
    pages[pages.length - 1].push(block);
    usedHeightPx += block.heightPx + BLOCK_GAP_PX;
  }
  return pages;
}

/** Returns one page if blocks fit it at MIN_PAGE_SCALE or more, and otherwise pages at full size. */
export function paginateBlocks(
  blocks: Block[],
  runningHeader: Block,
  pageHeightPx: number,
): { pages: Block[][]; scale: number } {
  const totalHeightPx = blocks.reduce((sum, { heightPx }) => sum + heightPx + BLOCK_GAP_PX, 0);
  const scale = Math.min(1, pageHeightPx / totalHeightPx);
  if (scale >= MIN_PAGE_SCALE) return { pages: [blocks], scale };
  return { pages: fillPages(blocks, runningHeader, pageHeightPx), scale: 1 };
}
