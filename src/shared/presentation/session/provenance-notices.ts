import { listUnwithheldMedications } from '@/src/clinical/bronchodilator/withholding';
import type { PreTestCheck } from '@/src/records/pre-test-check';
import type { Session } from '@/src/records/session';
import { formatTime } from '@/src/shared/format/dates';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { formatDose } from '@/src/shared/presentation/bronchodilator/comparison-format';
import { buildCalibrationNotices } from '@/src/shared/presentation/calibration/session-calibration';
import type { NoticeModel } from '@/src/shared/presentation/display-models';
import { formatDrugClasses } from '@/src/shared/presentation/session/pre-test-rows';

const translate = getTranslator('results');

function describePreTestCheck(check: PreTestCheck): string[] {
  const texts: string[] = check.isHeightCurrent ? [] : [translate('notice.heightOutdated')];
  const drugClasses = formatDrugClasses(
    listUnwithheldMedications(check).map(({ drugClass }) => drugClass),
  );
  if (drugClasses !== '') texts.push(translate('notice.notWithheld', { drugClasses }));
  return texts;
}

/** The circumstances that qualify a session of any type. */
export function buildProvenanceNotices(session: Session): NoticeModel[] {
  const { status, isSupervised, preTestCheck, priorDose } = session;
  const texts: string[] = [];
  if (status !== 'completed') texts.push(translate(`notice.${status}`));
  if (!isSupervised) texts.push(translate('notice.unsupervised'));
  if (preTestCheck) texts.push(...describePreTestCheck(preTestCheck));
  if (priorDose) {
    const values = { dose: formatDose(priorDose), time: formatTime(priorDose.dosedAt) };
    texts.push(translate('notice.priorDose', values));
  }
  return [
    ...buildCalibrationNotices(session),
    ...texts.map((text): NoticeModel => ({ text, tone: 'warning' })),
  ];
}
