import type { Demographics, Session } from '@/src/records/session';
import { formatCalendarDate, formatDateTime } from '@/src/shared/format/dates';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { buildCalibrationRows } from '@/src/shared/presentation/calibration/session-calibration';
import type { KeyValueModel } from '@/src/shared/presentation/display-models';
import {
  formatDemographics,
  getEquationSetLabel,
  SEPARATOR,
} from '@/src/shared/presentation/labels';

const translate = getTranslator('results');

function formatPatientAtTest(demographics: Demographics): string {
  const { weightKg } = demographics;
  const weights = weightKg === null ? [] : [translate('session.weight', { weightKg })];
  return [formatDemographics(demographics), ...weights].join(SEPARATOR);
}

function buildSpirometerRows(session: Session): KeyValueModel[] {
  const { deviceLastCalibration, equationSet, demographics } = session;
  const calibration = deviceLastCalibration
    ? formatCalendarDate(deviceLastCalibration)
    : translate('notRecorded');
  const referenceParts = [
    equationSet ? getEquationSetLabel(equationSet) : translate('notRecorded'),
  ];
  // Only GLI-2012 has an ethnicity term.
  if (equationSet === 'gli_2012')
    referenceParts.push(translate(`ethnicity.${demographics.ethnicity}`));
  return [
    ...buildCalibrationRows(session),
    { label: translate('session.calibration'), value: calibration },
    { label: translate('session.referenceSet'), value: referenceParts.join(SEPARATOR) },
  ];
}

/** When, where, on whom and with what a session of any type was recorded. */
export function buildSessionRows(session: Session): KeyValueModel[] {
  const occasion = [formatDateTime(session.startedAt), translate(`location.${session.location}`)];
  return [
    { label: translate('session.tested'), value: occasion.join(SEPARATOR) },
    { label: translate('session.patient'), value: formatPatientAtTest(session.demographics) },
    { label: translate('session.device'), value: session.deviceSerial ?? translate('notRecorded') },
    ...(session.type === 'oximetry' ? [] : buildSpirometerRows(session)),
  ];
}
