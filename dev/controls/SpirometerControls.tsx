import type { ReactElement } from 'react';

import { ControlSection } from '@/dev/controls/ControlSection';
import { flowRecordingSchema } from '@/dev/controls/recording-file';
import { type PickTextFile, ReplayControl } from '@/dev/controls/ReplayControl';
import { SelectControl } from '@/dev/controls/SelectControl';
import { useSimulatorSettings } from '@/dev/controls/use-simulator-settings';
import { Field } from '@/src/shared/ui/Field';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';
import { SwitchRow } from '@/src/shared/ui/SwitchRow';
import type { FakeDeviceLink } from '@/test/fakes/device/fake-device-link';
import type { SimulatorSettings } from '@/test/fakes/device/simulator-settings';

const LUNG_LABELS: Record<SimulatorSettings['lungs'], string> = {
  normal: 'Normal adult',
  reversible_before_drug: 'Reversible obstruction: pre',
  reversible_after_drug: 'Reversible obstruction: post',
  fixed_obstruction: 'Fixed obstruction',
  restriction: 'Restriction',
  child: 'Child of about 8',
};

const FAULT_LABELS: Record<SimulatorSettings['nextFault'], string> = {
  none: 'No fault',
  BEV: 'Hesitant start (BEV)',
  NO_PLATEAU: 'No plateau',
  EARLY_TERMINATION: 'Stops early',
  COUGH: 'Cough',
  GLOTTIC_CLOSURE: 'Glottic closure',
  LEAK: 'Leak',
  OBSTRUCTED_MOUTHPIECE: 'Obstructed mouthpiece (you mark it)',
  INCOMPLETE_INSPIRATION: 'Incomplete inspiration',
  SLOW_RISE: 'Slow rise',
  HESITATION: 'Pause at full inflation',
  SUBMAXIMAL_EFFORT: 'Weak effort (after a good blow)',
  ZERO_FLOW: 'Sensor drifts after the blow',
  unsteady_baseline: 'Breathes while the sensor zeroes',
  disconnect: 'Disconnect',
  lost_packet: 'Lost packet',
};

const SPEED_OPTIONS = ([1, 4, 20] as const).map((value) => ({ value, label: `${value}x` }));
const OFFSET_OPTIONS = [-50, 0, 30, 150].map((offsetMlps) => ({
  value: offsetMlps / 1000,
  label: String(offsetMlps),
}));
const BATTERY_OPTIONS = [82, 15, 3].map((value) => ({ value, label: `${value}%` }));

type SpirometerControlsProps = { deviceLink: FakeDeviceLink; pickTextFile: PickTextFile };

export function SpirometerControls({
  deviceLink,
  pickTextFile,
}: SpirometerControlsProps): ReactElement {
  const settings = useSimulatorSettings(deviceLink);
  const { updateSettings } = deviceLink;

  return (
    <ControlSection title="Spirometer">
      <SelectControl
        label="Lungs"
        optionLabels={LUNG_LABELS}
        value={settings.lungs}
        onChange={(lungs) => updateSettings({ lungs })}
      />
      <SelectControl
        label="Next blow"
        optionLabels={FAULT_LABELS}
        value={settings.nextFault}
        onChange={(nextFault) => updateSettings({ nextFault })}
      />
      <Field label="Playback speed">
        <SegmentedControl
          label="Playback speed"
          options={SPEED_OPTIONS}
          value={settings.flowSpeed}
          onChange={(flowSpeed) => updateSettings({ flowSpeed })}
        />
      </Field>
      <Field label="Zero offset (mL/s)">
        <SegmentedControl
          label="Zero offset (mL/s)"
          options={OFFSET_OPTIONS}
          value={settings.zeroOffsetLps}
          onChange={(zeroOffsetLps) => updateSettings({ zeroOffsetLps })}
        />
      </Field>
      <Field label="Battery">
        <SegmentedControl
          label="Battery"
          options={BATTERY_OPTIONS}
          value={settings.batteryPercent}
          onChange={(batteryPercent) => updateSettings({ batteryPercent })}
        />
      </Field>
      <SwitchRow
        label="Calibration overdue"
        isOn={settings.isCalibrationOverdue}
        onChange={(isCalibrationOverdue) => updateSettings({ isCalibrationOverdue })}
      />
      <ReplayControl
        schema={flowRecordingSchema}
        pickTextFile={pickTextFile}
        queueLength={settings.flowQueue.length}
        onQueue={({ flowSamples }) =>
          updateSettings({ flowQueue: [...settings.flowQueue, flowSamples] })
        }
        onClearQueue={() => updateSettings({ flowQueue: [] })}
      />
    </ControlSection>
  );
}
