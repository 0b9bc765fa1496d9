import { isBelowLln } from '@/src/clinical/interpretation/interpret-spirometry';
import { findResult, type Result, type ResultParam } from '@/src/records/result';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { ZScoreRowModel } from '@/src/shared/presentation/display-models';
import { getParamLabel } from '@/src/shared/presentation/labels';
import { formatZScore } from '@/src/shared/presentation/spirometry/parameter-format';

const translate = getTranslator('results');

const Z_SCORE_PARAMS: ResultParam[] = ['FVC', 'FEV1', 'FEV075', 'FEV1FVC', 'VC', 'IC', 'ERV'];

function describeZScore(z: number, param: ResultParam): string {
  return translate(isBelowLln(z) ? 'zScore.low' : 'zScore.notLow', { z: formatZScore(z, param) });
}

export function buildZScoreRows(
  results: readonly Result[],
  postResults: readonly Result[] = [],
): ZScoreRowModel[] {
  return Z_SCORE_PARAMS.flatMap((param) => {
    const z = findResult(results, param)?.z ?? null;
    const postZ = findResult(postResults, param)?.z ?? null;
    if (z === null) return [];

    const label = getParamLabel(param);
    const score = describeZScore(z, param);
    const accessibilityLabel =
      postZ === null
        ? translate('zScore.single', { label, score })
        : translate('zScore.pair', { label, score, postScore: describeZScore(postZ, param) });
    return [{ label, zScore: z, postZScore: postZ, accessibilityLabel }];
  });
}
