import { LLN_Z } from '@/src/clinical/reference/reference-types';
import type { Chart, Primitive } from '@/src/shared/charts/chart';
import { applyScale, createScale, type Scale } from '@/src/shared/charts/scale';
import {
  createHorizontalLine,
  createMarker,
  createStroke,
  createText,
  createVerticalLine,
  estimateLabelWidth,
} from '@/src/shared/charts/shapes';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { ZScoreRowModel } from '@/src/shared/presentation/display-models';
import { chartColors, colors } from '@/src/shared/theme/tokens';

const Z_RANGE = { min: -5, max: 3 };
const ROW_HEIGHT_PX = 25;
const CAPTION_HEIGHT_PX = 14;
const BAR_HEIGHT_PX = 8;
const LABEL_GAP_PX = 18;
const MARKER_RADIUS_PX = 6;

const t = getTranslator('charts');

function drawMarker(
  shape: 'circle' | 'square',
  zScore: number,
  y: number,
  scale: Scale,
): Primitive {
  const x = applyScale(scale, Math.min(Math.max(zScore, Z_RANGE.min), Z_RANGE.max));
  const fill = shape === 'circle' ? colors.primary : colors.info;
  return createMarker(
    shape,
    { x, y },
    { fill, stroke: colors.card, strokeWidth: 1.5 },
    MARKER_RADIUS_PX,
  );
}

function drawRow(
  { label, zScore, postZScore }: ZScoreRowModel,
  y: number,
  scale: Scale,
): Primitive[] {
  // The round caps of a line extend it by half its width at each end.
  const drawBar = (minZ: number, maxZ: number, color: string): Primitive =>
    createHorizontalLine(
      y,
      {
        left: applyScale(scale, minZ) + BAR_HEIGHT_PX / 2,
        right: applyScale(scale, maxZ) - BAR_HEIGHT_PX / 2,
      },
      createStroke(color, BAR_HEIGHT_PX),
    );
  const drawTick = (zScore: number): Primitive =>
    createVerticalLine(
      applyScale(scale, zScore),
      { top: y - BAR_HEIGHT_PX, bottom: y + BAR_HEIGHT_PX },
      createStroke(colors.textSecondary),
    );

  return [
    createText(label, { x: 0, y }, { fill: colors.text, fontWeight: 600 }),
    drawBar(Z_RANGE.min, LLN_Z, chartColors.belowNormal),
    drawBar(LLN_Z, Z_RANGE.max, chartColors.normal),
    drawTick(LLN_Z),
    drawTick(0),
    // The circle is drawn last, so that an equal post value shows as corners around it.
    ...(postZScore === null ? [] : [drawMarker('square', postZScore, y, scale)]),
    drawMarker('circle', zScore, y, scale),
  ];
}

/** One bar a row, with a circle for zScore and a square for postZScore. A marker stops at the bar's ends. */
export function buildZScoreChart({
  width,
  rows,
}: {
  width: number;
  rows: readonly ZScoreRowModel[];
}): Chart {
  const labelWidth = Math.max(0, ...rows.map(({ label }) => estimateLabelWidth(label)));
  const scale = createScale(Z_RANGE, labelWidth + LABEL_GAP_PX, width - MARKER_RADIUS_PX - 1);
  const height = rows.length * ROW_HEIGHT_PX + CAPTION_HEIGHT_PX;
  const captionY = height - CAPTION_HEIGHT_PX / 2;
  const llnX = applyScale(scale, LLN_Z);
  const minCaptionDistance = estimateLabelWidth(`${t('lln')}   ${t('predicted')}`) / 2;
  const predictedX = Math.max(applyScale(scale, 0), llnX + minCaptionDistance);

  return {
    width,
    height,
    primitives: [
      ...rows.flatMap((row, rowIndex) => drawRow(row, (rowIndex + 0.5) * ROW_HEIGHT_PX, scale)),
      createText(t('lln'), { x: llnX, y: captionY }, { textAnchor: 'middle' }),
      createText(t('predicted'), { x: predictedX, y: captionY }, { textAnchor: 'middle' }),
    ],
    summary: rows.map((row) => row.accessibilityLabel).join(' '),
  };
}
