import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';

import { isBdTestInProgress } from '@/src/clinical/bronchodilator/wait';
import { toLocalNoon } from '@/src/clinical/calendar-date';
import {
  getRecordedHeight,
  isGrowing,
  isHeightJump,
  type HeightMeasurement,
} from '@/src/clinical/height';
import type { BdTest } from '@/src/records/bd-test';
import { patientDetailsSchema, type Patient, type PatientDetails } from '@/src/records/patient';
import type { Session } from '@/src/records/session';

type DetailName = keyof PatientDetails;

/** An edit of a patient's details. before and after hold only the fields that differ. */
export type DetailsChange = {
  before: Partial<PatientDetails>;
  after: Partial<PatientDetails>;
  /** An instant on the day for which after is known to be right. */
  validAt: string;
};

export type CorrectionOffer = {
  session: Session;
  details: Partial<PatientDetails>;
  isPreselected: boolean;
  /** False when the session started before the new date of birth. */
  isCorrectable: boolean;
};

const DETAIL_NAMES = patientDetailsSchema.keyof().options;

/** These do not change in life, so a difference on any date is an error. */
const CONSTANT_DETAIL_NAMES: readonly DetailName[] = ['sex', 'dob', 'ethnicity'];

function filterDetails(
  details: Partial<PatientDetails>,
  isIncluded: (name: DetailName) => boolean,
): Partial<PatientDetails> {
  const names = DETAIL_NAMES.filter((name) => name in details && isIncluded(name));
  return Object.fromEntries(names.map((name) => [name, details[name]]));
}

/** Whether instant is on or after the local day calendarDate. */
export function isOnOrAfterDate(instant: string, calendarDate: string): boolean {
  return differenceInCalendarDays(instant, toLocalNoon(calendarDate)) >= 0;
}

export function hasDetails(details: Partial<PatientDetails>): boolean {
  return DETAIL_NAMES.some((name) => name in details);
}

export function diffDetails(
  before: PatientDetails,
  after: PatientDetails,
  validAt: string,
): DetailsChange {
  const isChanged = (name: DetailName): boolean => before[name] !== after[name];
  return {
    before: filterDetails(before, isChanged),
    after: filterDetails(after, isChanged),
    validAt,
  };
}

/**
 * The new values of change for the fields in which details still has the old value. A height that
 * was measured again since is therefore kept.
 */
export function selectSharedErrors(
  details: PatientDetails,
  { before, after }: DetailsChange,
): Partial<PatientDetails> {
  return filterDetails(after, (name) => details[name] === before[name]);
}

function getSessionHeight({ demographics, startedAt }: Session): HeightMeasurement {
  return {
    dob: demographics.dob,
    heightCm: demographics.heightCm,
    measuredAt: new Date(startedAt),
  };
}

function isGrowthSince(session: Session, later: HeightMeasurement): boolean {
  const earlier = getSessionHeight(session);
  const isIncrease = later.measuredAt > earlier.measuredAt && later.heightCm > earlier.heightCm;
  return isGrowing(session.demographics.ageYears) && isIncrease && !isHeightJump(earlier, later);
}

/** On another day than validAt, neither a different weight nor a child's growth is an error. */
export function selectOfferedDetails(
  session: Session,
  { before, after, validAt }: DetailsChange,
): Partial<PatientDetails> {
  const { demographics, startedAt } = session;
  const newHeight = { ...demographics, ...after, measuredAt: new Date(validAt) };
  return filterDetails(after, (name) => {
    if (CONSTANT_DETAIL_NAMES.includes(name)) return demographics[name] !== after[name];
    if (demographics[name] !== before[name]) return false;
    if (isSameDay(startedAt, validAt)) return true;
    return name === 'heightCm' && !isGrowthSince(session, newHeight);
  });
}

/** An open test is not offered, because the phone that runs it applies the patient's details. */
export function excludeOpenTests(
  sessions: readonly Session[],
  bdTests: readonly BdTest[],
  now: Date,
): Session[] {
  const openPreIds = bdTests
    .filter((bdTest) => isBdTestInProgress(bdTest, now))
    .map(({ preId }) => preId);
  return sessions.filter(({ id, status }) => status !== 'in_progress' && !openPreIds.includes(id));
}

/** One offer for each test that change applies to. A pre session represents its pair. */
export function listCorrectionOffers(
  sessions: readonly Session[],
  change: DetailsChange,
): CorrectionOffer[] {
  const offers = sessions
    .map((session) => {
      const details = selectOfferedDetails(session, change);
      const isCorrectable = !details.dob || isOnOrAfterDate(session.startedAt, details.dob);
      const isCertain = isSameDay(session.startedAt, change.validAt) || !('heightCm' in details);
      return { session, details, isCorrectable, isPreselected: isCorrectable && isCertain };
    })
    .filter(({ details }) => hasDetails(details));
  const offeredPairIds = offers.flatMap(({ session }) =>
    session.type === 'bd_pre' ? [session.bdPairId] : [],
  );
  return offers.filter(
    ({ session }) => session.type !== 'bd_post' || !offeredPairIds.includes(session.bdPairId),
  );
}

/** The values of patient that held on the day of session, and that session does not use. */
export function findDetailsMismatch(session: Session, patient: Patient): DetailsChange {
  const { demographics, startedAt } = session;
  const isHeightComparable =
    isOnOrAfterDate(startedAt, patient.heightConfirmedOn) ||
    isHeightJump(getSessionHeight(session), getRecordedHeight(patient));
  const comparableDetails = {
    ...patient,
    heightCm: isHeightComparable ? patient.heightCm : demographics.heightCm,
    weightKg: isSameDay(startedAt, patient.updatedAt) ? patient.weightKg : demographics.weightKg,
  };
  return diffDetails(demographics, comparableDetails, startedAt);
}
