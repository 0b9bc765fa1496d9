import { getTrialField, getTrialValue } from '@/src/lib/database/trial-edits';
import { omitFields, pickFields, type FieldValues } from '@/src/records/field-values';
import { mergeEdits, type MergeOutcome, type OverwrittenValue } from '@/src/records/merge-edits';
import type { Trial } from '@/src/records/trial';

const DECISION_FIELDS = ['accepted', 'isRepeated'];

/** The fields of a group depend on each other. Each group is named after its main field. */
function groupFields(values: FieldValues): Record<'accepted' | 'errorCodes', FieldValues> {
  return {
    accepted: pickFields(values, DECISION_FIELDS),
    errorCodes: omitFields(values, DECISION_FIELDS),
  };
}

function ungroupValue({ field, lostValue, keptValue }: OverwrittenValue): OverwrittenValue {
  const [lostGroup, keptGroup] = [lostValue, keptValue] as FieldValues[];
  return { field, lostValue: lostGroup[field], keptValue: keptGroup[field] };
}

function mergeTrial(base: FieldValues, local: Trial, server: Trial): MergeOutcome<Trial> {
  const { merged, overwrittenValues } = mergeEdits({
    base: groupFields(base),
    edited: groupFields(getTrialValue(local)),
    current: groupFields(getTrialValue(server)),
  });
  return {
    merged: { ...server, ...merged.accepted, ...merged.errorCodes },
    overwrittenValues: overwrittenValues.map(ungroupValue),
  };
}

/** Applies the edits of localTrials since baseValues to serverTrials, and keeps any new trial. */
export function mergeTrials(
  baseValues: FieldValues,
  localTrials: Trial[],
  serverTrials: Trial[],
): MergeOutcome<Trial[]> {
  const outcomes = serverTrials.map((server) => {
    const base = baseValues[getTrialField(server)] as FieldValues | undefined;
    const local = localTrials.find(({ id }) => id === server.id);
    return base && local
      ? mergeTrial(base, local, server)
      : { merged: server, overwrittenValues: [] };
  });
  const newTrials = localTrials.filter((local) => !serverTrials.some(({ id }) => id === local.id));
  return {
    merged: [...outcomes.map(({ merged }) => merged), ...newTrials],
    overwrittenValues: outcomes.flatMap(({ overwrittenValues }) => overwrittenValues),
  };
}
