import type { ResultParam } from '@/src/records/result';
import type { Session, SessionType } from '@/src/records/session';
import { formatDecimal } from '@/src/shared/format/numbers';
import { formatQuantity, type DisplayUnit, type Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { HeadlineModel, KeyValueModel } from '@/src/shared/presentation/display-models';
import { getParamLabel } from '@/src/shared/presentation/labels';
import {
  buildOximetryListValues,
  formatOximetryConclusion,
} from '@/src/shared/presentation/oximetry/oximetry-conclusion';
import { buildPatternHeadline } from '@/src/shared/presentation/spirometry/spirometry-headline';

const translate = getTranslator('sync');

/** headline is null for a test without a stored conclusion. */
type StoredSummaryModel = { headline: HeadlineModel | null; rows: KeyValueModel[] };

function buildRow(param: ResultParam, value: number | null, unit: DisplayUnit): KeyValueModel {
  return { label: getParamLabel(param), value: formatQuantity(value, unit) };
}

function presentForced(session: Session, units: Units): StoredSummaryModel {
  const { fev1L, fev1PctPred, fvcL, pefLps } = session.summary;
  return {
    headline: buildPatternHeadline(session),
    rows: [
      buildRow('FEV1', fev1L, units.volume),
      { label: translate('summary.fev1PctPred'), value: formatDecimal(fev1PctPred, 0) },
      buildRow('FVC', fvcL, units.volume),
      buildRow('PEF', pefLps, units.flow),
    ],
  };
}

function presentOximetry(session: Session): StoredSummaryModel {
  return {
    headline: { title: formatOximetryConclusion(session), sentences: [], badges: [], grade: null },
    rows: buildOximetryListValues(session),
  };
}

const PRESENTERS: Record<SessionType, (session: Session, units: Units) => StoredSummaryModel> = {
  forced: presentForced,
  bd_pre: presentForced,
  bd_post: presentForced,
  slow: ({ summary }, units) => ({
    headline: null,
    rows: [buildRow('VC', summary.vcL, units.volume)],
  }),
  peak: ({ summary }, units) => ({
    headline: null,
    rows: [buildRow('PEF', summary.pefLps, units.peakFlow)],
  }),
  oximetry: presentOximetry,
};

/** The conclusion and main values of session. It needs neither trials nor results. */
export function presentStoredSummary(session: Session, units: Units): StoredSummaryModel {
  return PRESENTERS[session.type](session, units);
}
