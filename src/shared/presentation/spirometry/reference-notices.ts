import {
  ECSC_AGE_RANGE_YEARS,
  ECSC_HEIGHT_RANGES_CM,
} from '@/src/clinical/reference/ecsc-distribution';
import { selectEquationSet } from '@/src/clinical/reference/select-equation-set';
import type { Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { NoticeModel } from '@/src/shared/presentation/display-models';

const translate = getTranslator('notices');

function describeFallback({ equationSet, refSet, demographics }: Session): string | null {
  const { fallbackReason, equationSet: selectedSet } = selectEquationSet(refSet, demographics);
  // Slow and peak flow sessions use one equation set whatever refSet is.
  if (fallbackReason === null || equationSet !== selectedSet) return null;
  const range =
    fallbackReason === 'age' ? ECSC_AGE_RANGE_YEARS : ECSC_HEIGHT_RANGES_CM[demographics.sex];
  return translate(`fallback.${fallbackReason}`, range);
}

function describeReferenceLimit({ session, results }: SessionDetails): string | null {
  const { equationSet, demographics } = session;
  if (results.length === 0 || equationSet === null) return null;
  if (results.every(({ predicted }) => predicted === null)) {
    return translate(`noPredicted.${equationSet}`, ECSC_HEIGHT_RANGES_CM[demographics.sex]);
  }
  if (equationSet === 'gli_2021_volumes' && demographics.ethnicity !== 'caucasian') {
    return translate('volumesAncestry');
  }
  return describeFallback(session);
}

export function buildReferenceNotices(details: SessionDetails): NoticeModel[] {
  const text = describeReferenceLimit(details);
  return text === null ? [] : [{ text, tone: 'info' }];
}
