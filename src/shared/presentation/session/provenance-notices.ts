import type { Session } from '@/src/records/session';
import { formatCalendarDate, formatDateTime } from '@/src/shared/format/dates';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { NoticeModel } from '@/src/shared/presentation/display-models';
import { formatDemographics } from '@/src/shared/presentation/labels';

const translate = getTranslator('results');

function describeCorrection({
  correctedAt,
  previousDemographics,
}: Session['corrections'][number]): string {
  const date = formatDateTime(correctedAt);
  if (!previousDemographics) return translate('notice.moved', { date });
  return translate('notice.corrected', {
    date,
    demographics: formatDemographics(previousDemographics),
    ethnicity: translate(`ethnicity.${previousDemographics.ethnicity}`),
    dob: formatCalendarDate(previousDemographics.dob),
  });
}

/** States how any type of session was obtained, and how it was changed afterwards. */
export function buildProvenanceNotices(session: Session): NoticeModel[] {
  const notices: NoticeModel[] = [];
  if (session.status !== 'completed')
    notices.push({ text: translate(`notice.${session.status}`), tone: 'warning' });
  if (!session.isSupervised)
    notices.push({ text: translate('notice.unsupervised'), tone: 'warning' });
  for (const correction of session.corrections) {
    notices.push({ text: describeCorrection(correction), tone: 'info' });
  }
  return notices;
}
