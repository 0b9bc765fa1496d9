import {
  calculateErrorPercent,
  ERROR_LIMIT_PERCENT,
  isStrokeAccurate,
  SYRINGE_VOLUME_L,
} from '@/src/clinical/calibration/syringe-check';
import {
  type CheckStroke,
  STROKE_DIRECTIONS,
  STROKE_SPEEDS,
} from '@/src/records/calibration-check';
import { addPlusSign, MISSING_VALUE } from '@/src/shared/format/numbers';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { TableCellModel, TableModel } from '@/src/shared/presentation/display-models';
import { formatNearLimits } from '@/src/shared/presentation/format-near-limits';

const translate = getTranslator('calibration');

const TOLERANCE_L = (SYRINGE_VOLUME_L * ERROR_LIMIT_PERCENT) / 100;
const VOLUME_LIMITS_L = {
  lower: [SYRINGE_VOLUME_L - TOLERANCE_L],
  upper: [SYRINGE_VOLUME_L + TOLERANCE_L],
};
const ERROR_LIMITS_PERCENT = { lower: [-ERROR_LIMIT_PERCENT], upper: [ERROR_LIMIT_PERCENT] };

function formatError(errorPercent: number): string {
  return `${addPlusSign(formatNearLimits(errorPercent, 1, ERROR_LIMITS_PERCENT))}%`;
}

export function findLargestErrorPercent(strokes: readonly CheckStroke[]): number {
  return strokes
    .map(({ volumeL }) => calculateErrorPercent(volumeL))
    .reduce((largest, error) => (Math.abs(error) > Math.abs(largest) ? error : largest), 0);
}

export function formatLargestError(strokes: readonly CheckStroke[]): string {
  return formatError(findLargestErrorPercent(strokes));
}

function buildStrokeCells(stroke: CheckStroke | undefined): TableCellModel[] {
  if (!stroke) return [{ text: MISSING_VALUE }, { text: MISSING_VALUE }];

  const volume = formatNearLimits(stroke.volumeL, 2, VOLUME_LIMITS_L);
  const error = formatError(calculateErrorPercent(stroke.volumeL));
  if (isStrokeAccurate(stroke)) return [{ text: volume, emphasis: 'strong' }, { text: error }];
  return [
    {
      text: `${volume}${stroke.volumeL > SYRINGE_VOLUME_L ? '↑' : '↓'}`,
      emphasis: 'warning',
      accessibilityLabel: translate('table.outsideLimit', { volume }),
    },
    { text: error, emphasis: 'warning' },
  ];
}

export function buildStrokeTable(strokes: readonly CheckStroke[]): TableModel {
  return {
    columns: STROKE_DIRECTIONS.flatMap((direction) => [
      translate(`table.${direction}`),
      translate('table.error'),
    ]),
    rows: STROKE_SPEEDS.map((speed) => ({
      label: translate(`table.${speed}`),
      unit: null,
      cells: STROKE_DIRECTIONS.flatMap((direction) =>
        buildStrokeCells(
          strokes.find((stroke) => stroke.speed === speed && stroke.direction === direction),
        ),
      ),
    })),
    footnote: translate('table.footnote'),
  };
}
