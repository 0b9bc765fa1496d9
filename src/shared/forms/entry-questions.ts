import { calculateAgeYears } from '@/src/clinical/age';
import { isHeightJump, isHeightPlausible, type HeightMeasurement } from '@/src/clinical/height';
import type { Patient } from '@/src/records/patient';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { formatIdentityLine } from '@/src/shared/format/patient-text';
import { getTranslator } from '@/src/shared/i18n/i18n';

const translate = getTranslator('patients');

/** A confirmation for a value that is valid but probably mistyped. */
export type EntryQuestion = {
  title: string;
  message: string;
  /** Saves the value as entered. */
  confirmLabel: string;
  /** The likelier intention. It replaces saving. */
  suggestion?: { label: string; onPress: () => void };
};

type EnteredHeight = HeightMeasurement & { weightKg?: number | null };
type SetFieldText = (name: 'heightCm' | 'weightKg', text: string) => void;

function describeHeightDoubt(
  entered: HeightMeasurement,
  previous: HeightMeasurement | null,
): string | null {
  const { heightCm, dob, measuredAt } = entered;
  const ageYears = calculateAgeYears(dob, measuredAt);
  if (!isHeightPlausible(heightCm, ageYears)) {
    return translate('question.implausibleHeight', { heightCm, ageYears: Math.floor(ageYears) });
  }
  if (previous === null || !isHeightJump(previous, entered)) return null;
  // Replacing an implausible height is a correction, not a jump.
  if (!isHeightPlausible(previous.heightCm, calculateAgeYears(dob, previous.measuredAt)))
    return null;
  const date = formatCalendarDate(previous.measuredAt);
  return translate('question.heightJump', { heightCm, previousHeightCm: previous.heightCm, date });
}

/**
 * Returns null for a plausible height, and when neither it nor the date of birth differs from
 * previous. A form with a weight field passes setFieldText, which allows the suggestion to swap.
 */
export function buildHeightQuestion(
  entered: EnteredHeight,
  previous: HeightMeasurement | null,
  setFieldText?: SetFieldText,
): EntryQuestion | null {
  const { heightCm, weightKg, dob } = entered;
  if (heightCm === previous?.heightCm && dob === previous.dob) return null;
  const message = describeHeightDoubt(entered, previous);
  if (message === null) return null;

  const question = {
    title: translate('question.heightTitle'),
    message,
    confirmLabel: translate('question.confirmHeight', { heightCm }),
  };
  if (!setFieldText || !weightKg) return question;
  if (describeHeightDoubt({ ...entered, heightCm: weightKg }, previous) !== null) return question;
  const swapFields = (): void => {
    setFieldText('heightCm', String(weightKg));
    setFieldText('weightKg', String(heightCm));
  };
  const label = translate('question.swap', { heightCm: weightKg, weightKg: heightCm });
  return { ...question, suggestion: { label, onPress: swapFields } };
}

/** similarPatient has an ID number that differs from the entered one only in punctuation. */
export function buildSamePatientQuestion(
  similarPatient: Patient,
  onOpenPatient: () => void,
): EntryQuestion {
  return {
    title: translate('question.samePatientTitle'),
    message: translate('question.samePatient', { identity: formatIdentityLine(similarPatient) }),
    confirmLabel: translate('question.differentPatient'),
    suggestion: { label: translate('question.openPatient'), onPress: onOpenPatient },
  };
}
