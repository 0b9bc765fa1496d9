import { selectSessionValues } from '@/src/clinical/forced/select-reported-values';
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
import { buildSpirometryHeadline } from '@/src/shared/presentation/spirometry/spirometry-headline';
import { buildSpirometryNotices } from '@/src/shared/presentation/spirometry/spirometry-notices';
import { buildTrialTable } from '@/src/shared/presentation/spirometry/trial-table';
import { buildZScoreRows } from '@/src/shared/presentation/spirometry/z-score-rows';

const translate = getTranslator('results');

/** A list of rows is empty when its section does not apply. */
type SpirometryModel = {
  headline: HeadlineModel;
  notices: NoticeModel[];
  parameterTable: TableModel;
  zScoreRows: ZScoreRowModel[];
  trialTable: TableModel;
  furtherParameterRows: KeyValueModel[];
  preTestRows: KeyValueModel[];
  footnote: string;
};

/** For an evaluated session of any type but oximetry. */
export function presentSpirometry(details: SessionDetails, units: Units): SpirometryModel {
  const { type, preTestCheck } = details.session;
  const { bestTrial } = selectSessionValues(details);
  return {
    headline: buildSpirometryHeadline(details, units),
    notices: buildSpirometryNotices(details, units),
    parameterTable: buildParameterTable(details, units),
    zScoreRows: buildZScoreRows(details.results),
    trialTable: buildTrialTable(details, units),
    furtherParameterRows: bestTrial ? buildFurtherParameterRows(bestTrial, units) : [],
    preTestRows: preTestCheck ? buildPreTestRows(preTestCheck) : [],
    footnote: translate(`footnote.${type === 'slow' || type === 'peak' ? type : 'forced'}`),
  };
}
