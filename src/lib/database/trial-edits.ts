import { omitFields, type FieldValues } from '@/src/records/field-values';
import type { Trial } from '@/src/records/trial';

// The outbox entry of a session treats each of its trials as one more field.

export function getTrialField({ id }: Trial): string {
  return `trial:${id}`;
}

/** No edit changes the samples, so the outbox does not store them. */
export function getTrialValue(trial: Trial): FieldValues {
  return omitFields(trial, ['flowSamples', 'volumeSamples', 'oximetrySamples']);
}
