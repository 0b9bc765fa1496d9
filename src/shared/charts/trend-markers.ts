import type { Position, Primitive } from '@/src/shared/charts/chart';
import { createText, estimateLabelWidth } from '@/src/shared/charts/shapes';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { colors } from '@/src/shared/theme/tokens';

type MarkerShape = 'circle' | 'square' | 'diamond';

/** Path data relative to the centre of the marker. */
const MARKER_OUTLINES: Record<MarkerShape, string> = {
  circle: 'm-4.5,0a4.5,4.5 0 1,0 9,0a4.5,4.5 0 1,0 -9,0z',
  square: 'm-4.5,-4.5h9v9h-9z',
  diamond: 'm0,-5.5l5.5,5.5l-5.5,5.5l-5.5,-5.5z',
};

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

/** Markers of one style share a path, so that 1,000 points do not become 1,000 native views. */
export function drawTrendMarkers(points: readonly (TrendFlags & Position)[]): Primitive[] {
  const pathsByStyle = new Map<string, Extract<Primitive, { kind: 'path' }>>();
  for (const point of points) {
    const shape = getMarkerShape(point);
    const stroke = point.isPostBronchodilator ? colors.info : colors.primary;
    const fill = point.isLowGrade ? colors.card : stroke;
    const path = pathsByStyle.get(shape + fill) ?? {
      kind: 'path',
      d: '',
      fill,
      stroke,
      strokeWidth: 1.5,
    };
    path.d += `M${point.x.toFixed(1)},${point.y.toFixed(1)}${MARKER_OUTLINES[shape]}`;
    pathsByStyle.set(shape + fill, path);
  }
  return [...pathsByStyle.values()];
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
      ...drawTrendMarkers([{ [flag]: true, x: x + 7, y }]),
      createText(label, { x: x + LEGEND_LABEL_OFFSET_PX, y }),
    );
    x += entryWidth + LEGEND_GAP_PX;
  }
  return { primitives, bottom };
}
