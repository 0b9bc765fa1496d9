import { isBelowLln } from '@/src/clinical/interpretation/interpret-spirometry';
import { isExcessiveFall } from '@/src/clinical/trend/compare-tests';
import type { PatientOverview } from '@/src/modules/patient-overview/overview-repository';
import type { Session } from '@/src/records/session';
import { formatRelativeDate } from '@/src/shared/format/dates';
import { formatDecimal } from '@/src/shared/format/numbers';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { getParamLabel } from '@/src/shared/presentation/labels';
import type { Tone } from '@/src/shared/theme/tokens';

/** A badge, or a caption when it has no tone. */
type OverviewMark = { text: string; accessibilityLabel: string; tone?: Tone };

const translate = getTranslator('patients');
const translateTrend = getTranslator('trends');

function buildMark(text: string, tone?: Tone): OverviewMark {
  return { text, accessibilityLabel: text, tone };
}

function buildFev1Marks({ summary, isSupervised }: Session): OverviewMark[] {
  const percent = formatDecimal(summary.fev1PctPred, 0);
  const isLow = isBelowLln(summary.fev1Z);
  const valueMark: OverviewMark = {
    text: translate(isLow ? 'list.lowFev1' : 'list.fev1', { percent }),
    accessibilityLabel: translate(isLow ? 'list.lowFev1Label' : 'list.fev1Label', { percent }),
    tone: isLow ? 'warning' : 'success',
  };
  return isSupervised ? [valueMark] : [valueMark, buildMark(translateTrend('list.unsupervised'))];
}

function buildDateMarks({ lastTestAt, fev1Session }: PatientOverview, now: Date): OverviewMark[] {
  if (lastTestAt === null) return [buildMark(translate('list.noTests'))];
  const date = formatRelativeDate(lastTestAt, now);
  const lastTestLabel = translate('list.lastTestLabel', { date });
  const fev1Date = fev1Session === null ? date : formatRelativeDate(fev1Session.startedAt, now);
  if (fev1Date === date) return [{ text: date, accessibilityLabel: lastTestLabel }];
  return [buildMark(translateTrend('list.fev1Date', { date: fev1Date })), buildMark(lastTestLabel)];
}

/** The trailing column of a row in the patient list, from top to bottom. */
export function buildOverviewMarks(overview: PatientOverview, now: Date): OverviewMark[] {
  const { hasDuplicateId, latestChange, fev1Session } = overview;
  const marks: OverviewMark[] = [];
  if (hasDuplicateId) marks.push(buildMark(translate('list.duplicateId'), 'danger'));
  if (latestChange !== null && isExcessiveFall(latestChange)) {
    const parameterLabel = getParamLabel(latestChange.parameter);
    marks.push({
      text: translateTrend('list.fall', { parameterLabel }),
      accessibilityLabel: translateTrend('list.fallLabel', { parameterLabel }),
      tone: 'danger',
    });
  }
  if (fev1Session !== null) marks.push(...buildFev1Marks(fev1Session));
  return [...marks, ...buildDateMarks(overview, now)];
}
