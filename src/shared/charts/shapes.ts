import type { Bounds, Paint, Position, Primitive, TextPrimitive } from '@/src/shared/charts/chart';
import { estimateTextWidth } from '@/src/shared/theme/text-width';
import { colors, textStyles } from '@/src/shared/theme/tokens';

const FONT_SIZE = textStyles.caption.fontSize;
const BASELINE_OFFSET_PX = 4;
const MARKER_RADIUS_PX = 5;

type TextOptions = Partial<Pick<TextPrimitive, 'fill' | 'fontWeight' | 'textAnchor'>>;

/** The text is centred vertically on position. */
export function createText(text: string, { x, y }: Position, options?: TextOptions): Primitive {
  return {
    kind: 'text',
    text,
    x,
    y: y + BASELINE_OFFSET_PX,
    fill: colors.textSecondary,
    fontSize: FONT_SIZE,
    fontWeight: 400,
    textAnchor: 'start',
    ...options,
  };
}

export function estimateLabelWidth(text: string): number {
  return estimateTextWidth(text, FONT_SIZE);
}

export function createStroke(stroke: string, strokeWidth = 1, strokeDasharray?: string): Paint {
  return { fill: 'none', stroke, strokeWidth, strokeDasharray };
}

export function createHorizontalLine(
  y: number,
  { left, right }: Pick<Bounds, 'left' | 'right'>,
  paint: Paint,
): Primitive {
  return { kind: 'line', x1: left, y1: y, x2: right, y2: y, ...paint };
}

export function createVerticalLine(
  x: number,
  { top, bottom }: Pick<Bounds, 'top' | 'bottom'>,
  paint: Paint,
): Primitive {
  return { kind: 'line', x1: x, y1: top, x2: x, y2: bottom, ...paint };
}

export function createRect({ left, right, top, bottom }: Bounds, paint: Paint): Primitive {
  return { kind: 'rect', x: left, y: top, width: right - left, height: bottom - top, ...paint };
}

export function createMarker(
  shape: 'circle' | 'square',
  { x, y }: Position,
  paint: Paint,
  radius = MARKER_RADIUS_PX,
): Primitive {
  if (shape === 'circle') return { kind: 'circle', cx: x, cy: y, r: radius, ...paint };
  return createRect(
    { left: x - radius, right: x + radius, top: y - radius, bottom: y + radius },
    paint,
  );
}
