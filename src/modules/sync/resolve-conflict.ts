import { addMilliseconds } from 'date-fns/addMilliseconds';
import isEqual from 'fast-deep-equal';

import type { StoredRecords, SyncedRecordType } from '@/src/lib/database/record-types';
import { mergeSession } from '@/src/modules/sync/merge-session';
import { omitFields } from '@/src/records/field-values';
import { mergeEdits, type FieldVersions, type MergeOutcome } from '@/src/records/merge-edits';
import type { Reminder } from '@/src/records/reminder';
import type { Report } from '@/src/records/report';

type Merge<Copy> = (versions: FieldVersions<Copy>) => MergeOutcome<Copy>;

const SERVER_ONLY_FIELDS = [
  'role',
  'companionLinked',
  'linkCode',
  'deliveryState',
  'deliveryUpdatedAt',
];

/** Two removals can leave no day, which is invalid. The edited days then overwrite. */
function mergeReminder(versions: FieldVersions<Reminder>): MergeOutcome<Reminder> {
  const outcome = mergeEdits(versions);
  if (outcome.merged.days.length > 0) return outcome;
  return mergeEdits({ ...versions, base: omitFields(versions.base, ['days']) });
}

function mergeReport({ edited, current }: FieldVersions<Report>): MergeOutcome<Report> {
  const { requestedAt = current.requestedAt } = edited;
  const isRetry = current.sendState !== 'sent' && requestedAt > current.requestedAt;
  const merged: Report = isRetry ? { ...current, sendState: 'queued', requestedAt } : current;
  return { merged, overwrittenValues: [] };
}

const MERGES: { [Type in SyncedRecordType]: Merge<StoredRecords[Type]> } = {
  clinician: mergeEdits,
  patient: mergeEdits,
  session: mergeSession,
  bdTest: mergeEdits,
  symptom: mergeEdits,
  reminder: mergeReminder,
  message: mergeEdits,
  report: mergeReport,
  supportRequest: mergeEdits,
  calibrationCheck: mergeEdits,
};

/** updatedAt identifies a revision, so it increases with each change, also with a slow clock. */
function mergeUpdatedAt<Copy extends { id: string; updatedAt?: string }>(
  merged: Copy,
  { edited, current }: FieldVersions<Copy>,
): Copy {
  const { updatedAt = '' } = edited;
  if (current.updatedAt === undefined) return merged;
  if (updatedAt > current.updatedAt) return { ...merged, updatedAt };
  if (isEqual(merged, current)) return merged;
  return { ...merged, updatedAt: addMilliseconds(current.updatedAt, 1).toISOString() };
}

/** The conflict rule: merges this phone's edit into current, the server's copy. */
export function resolveConflict<Type extends SyncedRecordType>(
  recordType: Type,
  versions: FieldVersions<StoredRecords[Type]>,
): MergeOutcome<StoredRecords[Type]> {
  const edited = omitFields(versions.edited, [...SERVER_ONLY_FIELDS, 'updatedAt']);
  const { merged, overwrittenValues } = MERGES[recordType]({ ...versions, edited });
  return { merged: mergeUpdatedAt(merged, versions), overwrittenValues };
}
