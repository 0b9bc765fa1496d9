import type { AdapterState, ConnectionFailure } from '@/src/lib/bluetooth/device-link';
import type { WritableState } from '@/src/lib/observable-state';
import type { OximetryRecording, OximetryScenario } from '@/test/fakes/device/oximetry-scenarios';
import type { Lungs } from '@/test/fakes/device/simulated-patient';
import type { SyringeScenario } from '@/test/fakes/device/simulated-syringe';
import type { ForcedFault } from '@/test/fakes/signals/forced-flow';

export type SimulatorSettings = {
  adapterState: AdapterState;
  /** When false, a scan finds nothing and connecting fails. */
  areDevicesInRange: boolean;
  connectionFailure: ConnectionFailure | 'none';
  isCalibrationOverdue: boolean;
  batteryPercent: number;
  /** Added to every flow sample, a queued recording included. */
  zeroOffsetLps: number;
  syringeScenario: SyringeScenario;
  lungs: Lungs;
  /** Returns to 'none' once a trial has used it. */
  nextFault: ForcedFault | 'disconnect' | 'lost_packet' | 'unsteady_baseline' | 'none';
  flowSpeed: 1 | 4 | 20;
  /** Each flow stream plays the first recording, after its baseline, in place of the simulated patient. */
  flowQueue: number[][];
  oximetryScenario: OximetryScenario;
  oximetryRateHz: number;
  oximetryQueue: OximetryRecording[];
};

export type SettingsState = WritableState<SimulatorSettings>;

export const DEFAULT_SETTINGS: SimulatorSettings = {
  adapterState: 'ready',
  areDevicesInRange: true,
  connectionFailure: 'none',
  isCalibrationOverdue: false,
  batteryPercent: 82,
  zeroOffsetLps: 0.03,
  syringeScenario: 'accurate',
  lungs: 'normal',
  nextFault: 'none',
  flowSpeed: 1,
  flowQueue: [],
  oximetryScenario: 'normal',
  oximetryRateHz: 1,
  oximetryQueue: [],
};
