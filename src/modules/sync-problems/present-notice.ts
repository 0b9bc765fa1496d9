import type { Database } from '@/src/lib/database/database-driver';
import { findRecord } from '@/src/lib/database/record-rows';
import type { StoredRecords, SyncedRecordType } from '@/src/lib/database/record-types';
import type { EnteredField, SyncNotice } from '@/src/lib/database/sync-notices';
import { formatRepeatDays } from '@/src/modules/reminders/reminder-days';
import type { ErrorCode } from '@/src/records/forced-trial';
import type { OverwrittenValue } from '@/src/records/merge-edits';
import type { Ethnicity, Patient } from '@/src/records/patient';
import type { Reminder } from '@/src/records/reminder';
import type { RefSet } from '@/src/records/session';
import { formatCalendarDate, formatDateTime } from '@/src/shared/format/dates';
import { formatIdentityLine } from '@/src/shared/format/patient-text';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { getTestTitle, SEPARATOR } from '@/src/shared/presentation/labels';

const translate = getTranslator('sync');

type NoticeText = { title: string; subtitle: string; lines: string[] };

function formatFaults(errorCodes: ErrorCode[]): string {
  const labels = errorCodes.map((code) => getTranslator('trials')(`code.${code}.title`));
  return labels.join(', ') || translate('notices.values.none');
}

/** Any other value is shown as it is stored. */
const VALUE_FORMATS: Partial<Record<EnteredField, (value: never) => string>> = {
  logoUri: () => translate('notices.values.image'),
  refSet: (value: RefSet) => getTranslator('settings')(`reference.sets.${value}`),
  sex: (value: Patient['sex']) => getTranslator('patients')(`sex.${value}`),
  ethnicity: (value: Ethnicity) => getTranslator('results')(`ethnicity.${value}`),
  kind: (value: Reminder['kind']) => getTranslator('reminders')(`kinds.${value}`),
  heightCm: (value: number) => translate('notices.values.cm', { value }),
  weightKg: (value: number) => translate('notices.values.kg', { value }),
  doseMcg: (value: number) => translate('notices.values.mcg', { value }),
  waitMin: (value: number) => translate('notices.values.min', { value }),
  spo2Target: (value: string) => translate('notices.values.percent', { value }),
  accepted: (value: boolean) => translate(`notices.values.${value ? 'accepted' : 'excluded'}`),
  errorCodes: formatFaults,
  dob: formatCalendarDate,
  date: formatCalendarDate,
  dosedAt: formatDateTime,
  days: formatRepeatDays,
};

const RECORD_LABELS: { [Type in SyncedRecordType]?: (record: StoredRecords[Type]) => string } = {
  session: (session) =>
    translate('notices.test', {
      title: getTestTitle(session),
      date: formatDateTime(session.startedAt),
    }),
  bdTest: ({ startedAt }) => translate('notices.bdTest', { date: formatDateTime(startedAt) }),
  symptom: ({ date }) => translate('notices.symptom', { date: formatCalendarDate(date) }),
  reminder: ({ timeLocal }) => translate('notices.reminder', { time: timeLocal }),
};

function formatRecordLabel<Type extends SyncedRecordType>(
  recordType: Type,
  record: StoredRecords[Type],
): string | undefined {
  return RECORD_LABELS[recordType]?.(record);
}

function formatPatient(database: Database, patientId: string): string {
  const patient = findRecord(database, 'patient', patientId);
  return patient ? formatIdentityLine(patient) : translate('orphans.unknownPatient');
}

function formatValue(database: Database, field: string, value: unknown): string {
  if (value === null) return translate('notices.values.none');
  if (field === 'patientId') return formatPatient(database, String(value));
  return VALUE_FORMATS[field as EnteredField]?.(value as never) ?? String(value);
}

function formatValueLines(
  database: Database,
  { field, keptValue, lostValue }: OverwrittenValue,
): string[] {
  return [
    translate('notices.kept', { value: formatValue(database, field, keptValue) }),
    translate('notices.lost', { value: formatValue(database, field, lostValue) }),
  ];
}

/** Returns null once the record of notice has been deleted. */
export function presentNotice(database: Database, notice: SyncNotice): NoticeText | null {
  const { recordType, recordId, kind } = notice;
  const record = findRecord(database, recordType, recordId);
  if (record === null) return null;
  const patientId = 'patientId' in record ? record.patientId : recordId;
  const title =
    recordType === 'clinician' ? translate('notices.settings') : formatPatient(database, patientId);
  const recordLabel = formatRecordLabel(recordType, record);
  if (kind !== 'overwritten') {
    return { title, subtitle: recordLabel ?? '', lines: [translate(`notices.${kind}`)] };
  }
  const overwrittenValue = notice.overwrittenValue!;
  const fieldLabel = translate(`notices.fields.${overwrittenValue.field as EnteredField}`);
  return {
    title,
    subtitle: recordLabel ? recordLabel + SEPARATOR + fieldLabel : fieldLabel,
    lines: formatValueLines(database, overwrittenValue),
  };
}
