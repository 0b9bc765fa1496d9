import {
  type CalibrationCheck,
  STROKE_DIRECTIONS,
  STROKE_SPEEDS,
} from '@/src/records/calibration-check';
import { OWNER_ID } from '@/test/builders/patient-builder';

const MEAN_FLOWS_LPS = { low: 0.5, medium: 1, high: 3 };

/** A check of the simulated spirometer. A failed one reads 5% high. */
export function buildCalibrationCheck(overrides: Partial<CalibrationCheck> = {}): CalibrationCheck {
  const volumeL = overrides.isPassed === false ? 3.15 : 3.01;
  return {
    id: 'calibration-check-1',
    ownerId: OWNER_ID,
    deviceSerial: 'SIM-S-0001',
    checkedAt: '2026-06-01T07:30:00.000Z',
    strokes: STROKE_SPEEDS.flatMap((speed) =>
      STROKE_DIRECTIONS.map((direction) => ({
        speed,
        direction,
        volumeL,
        meanFlowLps: MEAN_FLOWS_LPS[speed],
      })),
    ),
    isPassed: true,
    ...overrides,
  };
}
