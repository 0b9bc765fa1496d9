import type { LocalStore } from '@/src/lib/database/local-store';
import { OximetryRecorder } from '@/src/modules/oximetry/oximetry-recorder';
import { findSessionDetails } from '@/src/modules/sessions/sessions-repository';
import { buildOximetryContext } from '@/test/builders/oximetry-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { connectPeripheral } from '@/test/fakes/device/connect-peripheral';
import { createFakeBleManager } from '@/test/fakes/device/fake-ble-manager';
import { buildOximeterPeripheral, UUIDS } from '@/test/fakes/device/fake-peripherals';

/** A 30 s spot check on the production Bluetooth driver. It needs fake timers. */
export async function createRecorderFixture(store: LocalStore) {
  const patient = buildPatient();
  store.runTransaction((writer) => writer.saveLocalCopy('patient', patient));
  const peripheral = buildOximeterPeripheral();
  const bluetooth = createFakeBleManager([peripheral]);
  const recorder = new OximetryRecorder(store, {
    patientId: patient.id,
    location: 'office',
    context: buildOximetryContext({ plannedDurationS: 30 }),
  });
  const connection = await connectPeripheral(bluetooth, 'oximeter', peripheral);

  function sendPacket(bytes: Iterable<number>, delayMs: number) {
    bluetooth.sendNotification(peripheral.id, UUIDS.continuousMeasurement, bytes);
    jest.advanceTimersByTime(delayMs);
  }

  return {
    recorder,
    sendPacket,
    detachOximeter: recorder.attachOximeter(connection),
    dropConnection: () => bluetooth.dropConnection(peripheral.id),
    findDetails: () => findSessionDetails(store.database, recorder.sessionId),
    sendSpo2(durationS: number, spo2Percent: number, rateHz = 1) {
      for (let index = 0; index < durationS * rateHz; index++) {
        sendPacket([0, spo2Percent, 0, 72, 0], 1000 / rateHz);
      }
    },
  };
}
