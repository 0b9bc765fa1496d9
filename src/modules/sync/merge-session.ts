import isEqual from 'fast-deep-equal';

import { removePatientDetails } from '@/src/clinical/session/correct-test';
import { MAX_CORRECTION_COUNT, type Correction } from '@/src/records/correction';
import { omitFields, pickFields } from '@/src/records/field-values';
import { mergeEdits, type FieldVersions, type MergeOutcome } from '@/src/records/merge-edits';
import type { Session } from '@/src/records/session';

/** The fields that change without a change to the session's trials or results. */
export const ANNOTATION_FIELDS = [
  'comment',
  'patientId',
  'type',
  'bdPairId',
  'priorDose',
  'updatedAt',
];

/** A move to another patient replaces these together. */
const PATIENT_FIELDS = ['patientId', 'demographics', 'preTestCheck'];

export function isSameMeasurement(left: Session, right: Session): boolean {
  return isEqual(omitFields(left, ANNOTATION_FIELDS), omitFields(right, ANNOTATION_FIELDS));
}

/** A move rewrites earlier entries, so correctedAt and kind identify an entry. */
export function listAddedCorrections(history: Correction[], earlier: Correction[]): Correction[] {
  return history.filter(
    ({ correctedAt, kind }) =>
      !earlier.some((other) => other.correctedAt === correctedAt && other.kind === kind),
  );
}

function hasAddedMove(session: Session, other: Session): boolean {
  const addedCorrections = listAddedCorrections(session.corrections, other.corrections);
  return addedCorrections.some(({ kind }) => kind === 'move');
}

function appendCorrections(history: Correction[], otherHistory: Correction[]): Correction[] {
  return [...history, ...listAddedCorrections(otherHistory, history)].slice(-MAX_CORRECTION_COUNT);
}

function mergeUnmoved(versions: FieldVersions<Session>): MergeOutcome<Session> {
  const { base, edited, current } = versions;
  const fields = mergeEdits(versions);
  const demographics = mergeEdits({
    base: base.demographics ?? {},
    edited: edited.demographics ?? {},
    current: current.demographics,
  });
  const corrections = appendCorrections(current.corrections, edited.corrections ?? []);
  return {
    merged: { ...fields.merged, demographics: demographics.merged, corrections },
    overwrittenValues: [...fields.overwrittenValues, ...demographics.overwrittenValues],
  };
}

/** Any details that other has corrected are those of the former patient, so moved overwrites them. */
function mergeMoved(
  versions: FieldVersions<Session>,
  moved: Session,
  other: Session,
): MergeOutcome<Session> {
  const fields = mergeEdits(versions);
  const demographics = mergeEdits({
    base: versions.base.demographics ?? other.demographics,
    edited: moved.demographics,
    current: other.demographics,
  });
  const otherHistory = other.corrections.map(removePatientDetails);
  const corrections = appendCorrections(moved.corrections, otherHistory);
  return {
    merged: { ...fields.merged, ...pickFields(moved, PATIENT_FIELDS), corrections },
    overwrittenValues: [...fields.overwrittenValues, ...demographics.overwrittenValues],
  };
}

/**
 * Keeps the corrections and the history of both sides. If both have changed the measurement, the
 * calculated fields of the outcome are inconsistent until the session is evaluated again.
 */
export function mergeSession(versions: FieldVersions<Session>): MergeOutcome<Session> {
  const { base, edited, current } = versions;
  const local = { ...current, ...edited };
  if (hasAddedMove(local, current)) return mergeMoved(versions, local, current);

  // Merging two patients changes only patientId, which must not undo another device's move.
  const hasOtherPatient = (base.patientId ?? current.patientId) !== current.patientId;
  const remaining = {
    ...versions,
    edited: omitFields(edited, hasOtherPatient ? ['patientId'] : []),
  };
  return hasAddedMove(current, local)
    ? mergeMoved(remaining, current, local)
    : mergeUnmoved(remaining);
}
