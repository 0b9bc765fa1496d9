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
  disconnect: 'Disconnect',
  lost_packet: 'Lost packet',
};

const SPEED_OPTIONS = ([1, 4, 20] as const).map((value) => ({ value, label: `${value}x` }));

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
