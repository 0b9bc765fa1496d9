import { getOximetrySamples } from '@/src/clinical/oximetry/evaluate-oximetry';
import { summarizeOximetry } from '@/src/clinical/oximetry/summarize-oximetry';
import type { LocalStore } from '@/src/lib/database/local-store';
import { closeInterruptedRecordings } from '@/src/modules/oximetry/recordings-repository';
import { listInProgressSessions } from '@/src/modules/sessions/sessions-repository';
import { buildSession } from '@/test/builders/session-builder';
import { parseHex } from '@/test/fakes/device/fake-peripherals';
import { createMemoryStore, setStoreReadOnly } from '@/test/fakes/memory-store';
import { createRecorderFixture } from '@/test/unit/oximetry/recorder-fixture';

const LEAD_IN_S = 5;

let store: LocalStore;
let fixture: Awaited<ReturnType<typeof createRecorderFixture>>;

const getState = () => fixture.recorder.state.getState();
const getPartialReason = () => fixture.findDetails()?.session.oximetryContext?.partialReason;
const getSummary = () => summarizeOximetry(getOximetrySamples(fixture.findDetails()!.trials));

beforeEach(async () => {
  store = await createMemoryStore();
  jest.useFakeTimers();
  fixture = await createRecorderFixture(store);
});
afterEach(() => jest.useRealTimers());

describe('the countdown', () => {
  it.each([
    [4, 96, 'waiting'],
    [5, 96, 'recording'],
    [5, 66, 'recording'],
    [9, 101, 'waiting'],
  ])('after %d s of SpO2 %d is %s', (durationS, spo2Percent, expectedStatus) => {
    fixture.sendSpo2(durationS, spo2Percent);

    expect(getState().status).toBe(expectedStatus);
  });

  it('ends at plannedDurationS after a manual start without any reading', () => {
    fixture.recorder.startCountdown();
    jest.advanceTimersByTime(30_000);

    expect(getSummary().excludedDurationsS.missing).toBe(30);
  });

  it('ignores a change of the wall clock', () => {
    fixture.sendSpo2(LEAD_IN_S + 10, 96);
    jest.setSystemTime(Date.now() + 3_600_000);
    fixture.sendSpo2(2, 96);

    expect(getState().samples).toHaveLength(12);
  });
});

describe('the samples', () => {
  it.each([0.25, 0.5, 1, 4, 50])('give 12 s below 90 of 30 s at %d Hz', (rateHz) => {
    fixture.sendSpo2(12, 96, rateHz);
    fixture.sendSpo2(12, 89, rateHz);
    fixture.sendSpo2(20, 96, rateHz);

    expect(getSummary()).toMatchObject({
      totalDurationS: 30,
      validDurationS: 30,
      below90DurationS: 12,
    });
  });

  it.each([
    ['poor_perfusion', '08 5000 4800 200000'],
    ['device_flag', '08 5000 4800 000800'],
    ['out_of_range', '00 6500 4800'],
    ['missing', '00 ff07 ff07'],
  ])('store the reason %s for the packet %s', (signalStatus, hex) => {
    fixture.sendSpo2(LEAD_IN_S, 96);
    fixture.sendPacket(parseHex(hex), 1000);

    expect(getState().samples).toEqual([{ spo2Percent: null, heartRateBpm: null, signalStatus }]);
  });
});

describe('the live reading', () => {
  it.each([
    [2500, 96],
    [3500, undefined],
  ])('after %d ms without data is %s', (delayMs, expectedSpo2) => {
    fixture.sendPacket(parseHex('00 6000 4800'), delayMs);

    expect(getState().liveReading?.spo2Percent).toBe(expectedSpo2);
  });
});

describe('a partial recording', () => {
  it.each([
    ['a stop', 'stopped', () => fixture.recorder.stopRecording('stopped')],
    ['a lost connection', 'disconnected', () => fixture.dropConnection()],
    ['an unmounted screen', 'interrupted', () => fixture.detachOximeter()],
    ['a process restart', 'interrupted', () => store.runTransaction(closeInterruptedRecordings)],
  ])('keeps every second after %s, labelled %s', (_, expectedReason, endRecording) => {
    fixture.sendSpo2(LEAD_IN_S + 17, 96);

    endRecording();

    expect([getSummary().validDurationS, getPartialReason()]).toEqual([17, expectedReason]);
  });

  it('is not created by a disconnect after the planned duration', () => {
    fixture.sendSpo2(LEAD_IN_S + 30, 96);

    fixture.dropConnection();

    expect(getPartialReason()).toBeNull();
  });

  it('is not stored before its first second', () => {
    fixture.sendSpo2(LEAD_IN_S, 96);

    fixture.recorder.stopRecording('stopped');

    expect(store.getVersion(['sessions', 'trials'])).toBe(0);
  });

  it('is the only type of session that a launch closes', () => {
    const session = buildSession({ type: 'forced', status: 'in_progress' });
    store.runTransaction((writer) => writer.saveRecord('session', session));

    store.runTransaction(closeInterruptedRecordings);

    expect(listInProgressSessions(store.database)).toEqual([session]);
  });
});

describe('a failed write', () => {
  it('is superseded by the write of the next second', () => {
    setStoreReadOnly(store, true);
    fixture.sendSpo2(LEAD_IN_S + 20, 89);
    setStoreReadOnly(store, false);
    fixture.sendSpo2(10, 96);

    expect(getSummary().below90DurationS).toBe(20);
  });

  it('keeps the partial reason until a retry succeeds', () => {
    fixture.sendSpo2(LEAD_IN_S + 20, 96);
    setStoreReadOnly(store, true);
    fixture.dropConnection();
    setStoreReadOnly(store, false);

    fixture.recorder.retryWrite();

    expect(getPartialReason()).toBe('disconnected');
  });
});
