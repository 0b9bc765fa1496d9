import { selectSessionValues } from '@/src/clinical/forced/select-reported-values';
import { findResult } from '@/src/records/result';
import type { SessionType } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import type { Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type {
  HeadlineModel,
  KeyValueModel,
  NoticeModel,
  TableModel,
  ZScoreRowModel,
} from '@/src/shared/presentation/display-models';
import { buildPreTestRows } from '@/src/shared/presentation/session/pre-test-rows';
import { buildFurtherParameterRows } from '@/src/shared/presentation/spirometry/further-parameters';
import { buildParameterTable } from '@/src/shared/presentation/spirometry/parameter-table';
import {
  buildForcedHeadline,
  buildValueHeadline,
} from '@/src/shared/presentation/spirometry/spirometry-headline';
import { buildSpirometryNotices } from '@/src/shared/presentation/spirometry/spirometry-notices';
import { buildTrialTable } from '@/src/shared/presentation/spirometry/trial-table';
import { buildZScoreRows } from '@/src/shared/presentation/spirometry/z-score-rows';

const translate = getTranslator('results');

type SummaryModel = { headline: HeadlineModel; notices: NoticeModel[]; parameterTable: TableModel };

/** A list of rows is empty when its section does not apply. */
type DetailsModel = {
  zScoreRows: ZScoreRowModel[];
  trialTable: TableModel;
  furtherParameterRows: KeyValueModel[];
  preTestRows: KeyValueModel[];
  footnote: string;
};

type TypeDisplay = {
  buildHeadline: (details: SessionDetails, units: Units) => HeadlineModel;
  footnoteKey: 'forced' | 'slow' | 'peak';
};

const FORCED_DISPLAY: TypeDisplay = { buildHeadline: buildForcedHeadline, footnoteKey: 'forced' };

const TYPE_DISPLAYS: Record<Exclude<SessionType, 'oximetry'>, TypeDisplay> = {
  forced: FORCED_DISPLAY,
  bd_pre: FORCED_DISPLAY,
  bd_post: FORCED_DISPLAY,
  slow: {
    buildHeadline: ({ results }, units) =>
      buildValueHeadline(findResult(results, 'VC'), units.volume),
    footnoteKey: 'slow',
  },
  peak: {
    buildHeadline: ({ results }, units) =>
      buildValueHeadline(findResult(results, 'PEF'), units.peakFlow),
    footnoteKey: 'peak',
  },
};

function getTypeDisplay({ session: { type } }: SessionDetails): TypeDisplay {
  if (type === 'oximetry') throw new TypeError('session.type must not be oximetry');
  return TYPE_DISPLAYS[type];
}

export function presentSpirometrySummary(details: SessionDetails, units: Units): SummaryModel {
  return {
    headline: getTypeDisplay(details).buildHeadline(details, units),
    notices: buildSpirometryNotices(details, units),
    parameterTable: buildParameterTable(details, units),
  };
}

export function presentSpirometryDetails(details: SessionDetails, units: Units): DetailsModel {
  const { preTestCheck } = details.session;
  const { bestTrial } = selectSessionValues(details);
  return {
    zScoreRows: buildZScoreRows(details.results),
    trialTable: buildTrialTable(details, units),
    furtherParameterRows: bestTrial ? buildFurtherParameterRows(bestTrial, units) : [],
    preTestRows: preTestCheck ? buildPreTestRows(preTestCheck) : [],
    footnote: translate(`footnote.${getTypeDisplay(details).footnoteKey}`),
  };
}

/** For an evaluated session of any type but oximetry. */
export function presentSpirometry(
  details: SessionDetails,
  units: Units,
): SummaryModel & DetailsModel {
  return {
    ...presentSpirometrySummary(details, units),
    ...presentSpirometryDetails(details, units),
  };
}
