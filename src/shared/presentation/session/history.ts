import type { Correction } from '@/src/records/correction';
import type { Session } from '@/src/records/session';
import type { TestDetails } from '@/src/records/test-details';
import { formatDateTime } from '@/src/shared/format/dates';
import type { Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { KeyValueModel } from '@/src/shared/presentation/display-models';
import { describeChanges } from '@/src/shared/presentation/session/value-changes';

const translate = getTranslator('corrections');

/** Keeps the summary within about three lines of the report. */
const SUMMARY_MAX_LINE_COUNT = 6;

type HistoryEntryModel = { title: string; date: string; lines: string[] };

function isSameEntry(left: Correction, right: Correction): boolean {
  return left.correctedAt === right.correctedAt && left.kind === right.kind;
}

function buildEntry(correction: Correction, sessions: Session[], units: Units): HistoryEntryModel {
  const { correctedAt, kind, reason } = correction;
  const diffs = sessions.map((session) => {
    const ownEntry = session.corrections.includes(correction)
      ? correction
      : session.corrections.find((entry) => isSameEntry(entry, correction));
    return { session, before: ownEntry?.before ?? {}, after: ownEntry?.after ?? {} };
  });
  return {
    title: translate(`kind.${kind}`),
    date: formatDateTime(correctedAt),
    lines: [
      ...(reason ? [translate('history.reason', { reason })] : []),
      ...describeChanges(diffs, units),
    ],
  };
}

/** Newest first. sessions is one session, or a pre and a post session, whose entries are merged. */
function buildHistory(sessions: Session[], units: Units): HistoryEntryModel[] {
  const [firstEntries, postEntries = []] = sessions.map(({ corrections }) => corrections);
  const postOnlyEntries = postEntries.filter(
    (entry) => !firstEntries.some((firstEntry) => isSameEntry(firstEntry, entry)),
  );
  return [...firstEntries, ...postOnlyEntries]
    .sort((left, right) => Date.parse(left.correctedAt) - Date.parse(right.correctedAt))
    .reverse()
    .map((correction) => buildEntry(correction, sessions, units));
}

/** One row for each entry. A value has one line for the time, the reason and each change. */
export function buildHistoryRows(sessions: Session[], units: Units): KeyValueModel[] {
  return buildHistory(sessions, units).map(({ title, date, lines }) => ({
    label: title,
    value: [date, ...lines].join('\n'),
  }));
}

/** The number of entries and the latest one, for the report. Null without a history. */
export function summarizeHistory(test: TestDetails, units: Units): string | null {
  const entries = buildHistory(
    test.sessions.map(({ session }) => session),
    units,
  );
  if (entries.length === 0) return null;
  const [{ title, date, lines }] = entries;
  const parts = [title, ...lines.slice(0, SUMMARY_MAX_LINE_COUNT)];
  const omittedCount = lines.length - SUMMARY_MAX_LINE_COUNT;
  if (omittedCount > 0) parts.push(translate('history.moreChanges', { count: omittedCount }));
  return translate('history.summary', { count: entries.length, date, entry: parts.join('; ') });
}
