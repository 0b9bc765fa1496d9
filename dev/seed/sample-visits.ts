import { min } from 'date-fns/min';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import {
  scaleLungFunction,
  simulateForcedTrials,
  simulateOximetrySamples,
  simulatePeakFlowTrials,
  simulateSlowTrials,
} from '@/dev/seed/sample-trials';
import type { LungFunction, Visit } from '@/dev/seed/sample-types';
import type { BdTest } from '@/src/records/bd-test';
import type { Patient } from '@/src/records/patient';
import type { Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import { toCalendarDate } from '@/src/shared/format/dates';
import { buildBdPair } from '@/test/builders/bd-test-builder';
import { buildOximetryContext } from '@/test/builders/oximetry-builder';
import {
  buildForcedDetails,
  buildOximetryDetails,
  buildPeakFlowDetails,
  buildSlowDetails,
} from '@/test/builders/session-details-builder';

type VisitRecords = { sessions: SessionDetails[]; bdTest?: BdTest };

type VisitOptions = {
  patient: Patient;
  session: Pick<Session, 'id' | 'startedAt'> & Partial<Session>;
};

const CALIBRATION_AGE_DAYS = 12;

/** Spreads the visits over clinic hours. A visit of today never lies in the future. */
function getStartTime(patient: Patient, daysAgo: number, now: Date): Date {
  const minutes = (Number(patient.patientIdNo) + daysAgo * 37) % (8 * 60);
  return min([set(subDays(now, daysAgo), { hours: 8, minutes, seconds: 0, milliseconds: 0 }), now]);
}

function buildVisitOptions(patient: Patient, visit: Visit, now: Date): VisitOptions {
  const { daysAgo, isHomeTest = false, location = 'office', comment = null } = visit;
  const startTime = getStartTime(patient, daysAgo, now);
  const session = {
    id: `${patient.id}-day-${daysAgo}`,
    startedAt: startTime.toISOString(),
    location: isHomeTest ? 'home' : location,
    isSupervised: !isHomeTest,
    deviceLastCalibration: toCalendarDate(subDays(startTime, CALIBRATION_AGE_DAYS)),
    comment,
  };
  return { patient, session };
}

function simulateBdTest(
  { patient, session }: VisitOptions,
  before: LungFunction,
  fev1GainL: number,
): VisitRecords {
  const { id, startedAt, deviceLastCalibration = null } = session;
  const after = {
    fev1L: before.fev1L + fev1GainL,
    fvcL: before.fvcL + fev1GainL / 3,
    pefLps: before.pefLps + 2 * fev1GainL,
  };
  const { bdTest, pre, post } = buildBdPair({
    patient,
    bdTest: { id, startedAt },
    preTrials: simulateForcedTrials(before),
    postTrials: simulateForcedTrials(after),
  });
  const sessions = [pre, post]
    .filter((details) => details !== null)
    .map((details) => ({ ...details, session: { ...details.session, deviceLastCalibration } }));
  return { bdTest, sessions };
}

export function simulateVisit(
  patient: Patient,
  baseline: LungFunction,
  visit: Visit,
  now: Date,
): VisitRecords {
  const options = buildVisitOptions(patient, visit, now);
  const lungFunction = scaleLungFunction(baseline, visit.scale ?? 1);

  switch (visit.test) {
    case 'bronchodilator':
      return simulateBdTest(options, lungFunction, visit.fev1GainL);
    case 'forced': {
      const trials = simulateForcedTrials(lungFunction, visit.targetGrade);
      return { sessions: [buildForcedDetails({ ...options, trials })] };
    }
    case 'slow': {
      const trials = simulateSlowTrials(lungFunction);
      return { sessions: [buildSlowDetails({ ...options, trials })] };
    }
    case 'peak': {
      const trials = simulatePeakFlowTrials(lungFunction);
      return { sessions: [buildPeakFlowDetails({ ...options, trials })] };
    }
    case 'spot_check':
    case 'sit_to_stand': {
      const context = buildOximetryContext({
        protocol: visit.test,
        spo2Target: patient.spo2Target,
        repetitionCount: visit.test === 'sit_to_stand' ? 19 : null,
      });
      const samples = simulateOximetrySamples(visit.scenario, context.plannedDurationS);
      return { sessions: [buildOximetryDetails({ ...options, context, samples })] };
    }
  }
}
