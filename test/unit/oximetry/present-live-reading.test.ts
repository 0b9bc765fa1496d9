import type { OximeterReading } from '@/src/lib/bluetooth/device-link';
import { presentLiveReading } from '@/src/modules/oximetry/present-live-reading';
import { buildOximetryContext } from '@/test/builders/oximetry-builder';

const READING: OximeterReading = {
  spo2Percent: 96,
  heartRateBpm: 72,
  perfusionIndexPercent: null,
  signalState: 'ok',
};

function presentReading(changes: Partial<OximeterReading>, context = buildOximetryContext()) {
  return presentLiveReading({ ...READING, ...changes }, context);
}

it.each<[Partial<OximeterReading>, string]>([
  [{ signalState: 'finger_out' }, 'Put the finger fully into'],
  [{ signalState: 'poor_perfusion' }, 'Warm the hand'],
  [{ signalState: 'device_flag' }, 'Keep the hand still'],
  [{ signalState: 'wrong_mode' }, 'set Mode to Continuous'],
  [{ spo2Percent: 101 }, 'out of range'],
  [{ spo2Percent: null }, 'Searching for a pulse'],
])('replaces the values of %j with "%s"', (changes, expectedText) => {
  expect(presentReading(changes)).toMatchObject({
    spo2: null,
    heartRate: null,
    message: expect.stringContaining(expectedText),
  });
});

it.each([
  [null, 'success'],
  [2, 'warning'],
])('presents an SpO2 of 100 at oxygen flow %s with tone %s', (oxygenFlowLpm, expectedTone) => {
  const { tone } = presentReading({ spo2Percent: 100 }, buildOximetryContext({ oxygenFlowLpm }));

  expect(tone).toBe(expectedTone);
});

it.each([
  [4.2, '4.2%'],
  [null, null],
  [-1, null],
  [2000, null],
])('shows a perfusion index of %s as %s', (perfusionIndexPercent, expectedText) => {
  expect(presentReading({ perfusionIndexPercent }).perfusionIndex).toBe(expectedText);
});

it('presents a low SpO2 although the heart rate is out of range', () => {
  expect(presentReading({ spo2Percent: 75, heartRateBpm: 20 })).toMatchObject({
    spo2: '75%',
    heartRate: null,
    tone: 'danger',
  });
});
