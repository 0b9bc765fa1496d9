import { SPO2_MIN_VALID_PERCENT } from '@/src/clinical/oximetry/classify-sample';
import type { OximetryEvaluation } from '@/src/clinical/oximetry/evaluate-oximetry';
import { LOW_READING_LIMITS_PERCENT } from '@/src/clinical/oximetry/low-reading';
import type { SitToStandFigures } from '@/src/clinical/oximetry/sit-to-stand';
import { getTargetFlag } from '@/src/clinical/oximetry/spo2-target';
import type { OximetryContext } from '@/src/records/oximetry';
import { MISSING_VALUE } from '@/src/shared/format/numbers';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { TileModel } from '@/src/shared/presentation/display-models';
import { formatFallValue, formatSpo2 } from '@/src/shared/presentation/oximetry/oximetry-format';
import type { Tone } from '@/src/shared/theme/tokens';

const translate = getTranslator('oximetry');

function getSpo2Tone(spo2Percent: number | null, context: OximetryContext): Tone {
  if (spo2Percent === null) return 'primary';
  if (spo2Percent < LOW_READING_LIMITS_PERCENT[context.spo2Target]) return 'danger';
  return getTargetFlag(spo2Percent, context) ? 'warning' : 'primary';
}

function buildSpo2Tile(
  statistic: 'min' | 'mean' | 'max' | 'baseline' | 'nadir',
  spo2Percent: number | null,
  context: OximetryContext,
): TileModel {
  return {
    label: translate(`statistic.${statistic}`),
    value: formatSpo2(spo2Percent, context.spo2Target),
    tone: getSpo2Tone(spo2Percent, context),
  };
}

function buildSpotCheckTiles(
  evaluation: OximetryEvaluation,
  context: OximetryContext,
): TileModel[] {
  const { spo2Percent, lowestSpo2Percent, belowRangeDurationS } = evaluation;
  const minimumTile = buildSpo2Tile('min', lowestSpo2Percent, context);
  if (evaluation.signalQuality.level === 'insufficient') {
    return evaluation.belowTargetDurationS > 0 ? [minimumTile] : [];
  }
  // spo2Percent is null when every reading is below 70%.
  const meanTile = buildSpo2Tile('mean', spo2Percent?.mean ?? lowestSpo2Percent, context);
  const isMeanOverstated = belowRangeDurationS > 0 && meanTile.tone === 'primary';
  return [
    minimumTile,
    isMeanOverstated ? { ...meanTile, tone: 'warning' } : meanTile,
    buildSpo2Tile('max', spo2Percent?.max ?? lowestSpo2Percent, context),
  ];
}

/** A reading below 70% has no trusted value, so a fall to it is given as a lower bound. */
function formatFall(figures: SitToStandFigures): string {
  const { baselineSpo2Percent, nadirSpo2Percent, fallPoints } = figures;
  if (fallPoints === null || nadirSpo2Percent === null || baselineSpo2Percent === null) {
    return MISSING_VALUE;
  }
  if (nadirSpo2Percent >= SPO2_MIN_VALID_PERCENT) return formatFallValue(fallPoints);
  const validFallPoints = baselineSpo2Percent - SPO2_MIN_VALID_PERCENT;
  return validFallPoints > 0 ? `> ${formatFallValue(validFallPoints)}` : MISSING_VALUE;
}

function buildSitToStandTiles(figures: SitToStandFigures, context: OximetryContext): TileModel[] {
  return [
    buildSpo2Tile('baseline', figures.baselineSpo2Percent, context),
    buildSpo2Tile('nadir', figures.nadirSpo2Percent, context),
    {
      label: translate('statistic.fall'),
      value: formatFall(figures),
      tone: figures.isDesaturation ? 'warning' : 'primary',
    },
  ];
}

export function buildOximetryTiles(
  evaluation: OximetryEvaluation,
  context: OximetryContext,
): TileModel[] {
  return evaluation.sitToStand
    ? buildSitToStandTiles(evaluation.sitToStand, context)
    : buildSpotCheckTiles(evaluation, context);
}
