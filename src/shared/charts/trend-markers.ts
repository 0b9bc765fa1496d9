import type { Position, Primitive } from '@/src/shared/charts/chart';
import {
  createMarker,
  createText,
  estimateLabelWidth,
  type MarkerShape,
} from '@/src/shared/charts/shapes';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { colors } from '@/src/shared/theme/tokens';

const MARKER_RADIUS_PX = 4.5;
const LEGEND_ROW_HEIGHT_PX = 20;
const LEGEND_LABEL_OFFSET_PX = 18;
const LEGEND_GAP_PX = 12;

/** Post-bronchodilator is a square, unsupervised a diamond, and a low grade is hollow. */
const TREND_FLAGS = ['isPostBronchodilator', 'isLowGrade', 'isUnsupervised'] as const;

export type TrendFlags = Partial<Record<(typeof TREND_FLAGS)[number], boolean>>;

const t = getTranslator('charts');

function getMarkerShape(flags: TrendFlags): MarkerShape {
  if (flags.isPostBronchodilator) return 'square';
  return flags.isUnsupervised ? 'diamond' : 'circle';
}

export function drawTrendMarker(flags: TrendFlags, position: Position): Primitive {
  const color = flags.isPostBronchodilator ? colors.info : colors.primary;
  const paint = { fill: flags.isLowGrade ? colors.card : color, stroke: color, strokeWidth: 1.5 };
  return createMarker(getMarkerShape(flags), position, paint, MARKER_RADIUS_PX);
}

/** Explains the flags that occur in points, in lines that start at top and wrap at width. */
export function drawTrendLegend(
  points: readonly TrendFlags[],
  top: number,
  width: number,
): { primitives: Primitive[]; bottom: number } {
  const primitives: Primitive[] = [];
  let x = width;
  let bottom = top;
  for (const flag of TREND_FLAGS.filter((name) => points.some((point) => point[name]))) {
    const label = t(`trendFlag.${flag}`);
    const entryWidth = LEGEND_LABEL_OFFSET_PX + estimateLabelWidth(label);
    if (x + entryWidth > width) {
      x = 0;
      bottom += LEGEND_ROW_HEIGHT_PX;
    }
    const y = bottom - LEGEND_ROW_HEIGHT_PX / 2;
    primitives.push(
      drawTrendMarker({ [flag]: true }, { x: x + 7, y }),
      createText(label, { x: x + LEGEND_LABEL_OFFSET_PX, y }),
    );
    x += entryWidth + LEGEND_GAP_PX;
  }
  return { primitives, bottom };
}
