import type { ReactElement } from 'react';

import { ControlSection } from '@/dev/controls/ControlSection';
import { oximetryRecordingSchema } from '@/dev/controls/recording-file';
import { type PickTextFile, ReplayControl } from '@/dev/controls/ReplayControl';
import { SelectControl } from '@/dev/controls/SelectControl';
import { useSimulatorSettings } from '@/dev/controls/use-simulator-settings';
import { Field } from '@/src/shared/ui/Field';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';
import type { FakeDeviceLink } from '@/test/fakes/device/fake-device-link';
import type { OximetryScenario } from '@/test/fakes/device/oximetry-scenarios';

const SCENARIO_LABELS: Record<OximetryScenario, string> = {
  normal: 'Normal',
  hypoxaemia: 'Hypoxaemia',
  exertional_desaturation: 'Exertional desaturation',
  severe_desaturation: 'Exertional fall below 80%',
  brief_dip: 'Brief dip (8 s at 72%)',
  bradycardia: 'Heart rate 30',
  wrong_mode: 'Not in continuous mode',
  below_range: 'Below 70%',
  poor_perfusion: 'Poor perfusion (8 s in 30)',
  finger_removed: 'Finger removed (8 s in 30)',
  disconnect: 'Disconnect after 25 s',
};

const RATE_OPTIONS = [0.5, 1, 4].map((value) => ({ value, label: `${value} Hz` }));

type OximeterControlsProps = { deviceLink: FakeDeviceLink; pickTextFile: PickTextFile };

export function OximeterControls({
  deviceLink,
  pickTextFile,
}: OximeterControlsProps): ReactElement {
  const settings = useSimulatorSettings(deviceLink);
  const { updateSettings } = deviceLink;

  return (
    <ControlSection title="Oximeter">
      <SelectControl
        label="Scenario"
        optionLabels={SCENARIO_LABELS}
        value={settings.oximetryScenario}
        onChange={(oximetryScenario) => updateSettings({ oximetryScenario })}
      />
      <Field label="Notification rate" hint="Applies from the next recording.">
        <SegmentedControl
          label="Notification rate"
          options={RATE_OPTIONS}
          value={settings.oximetryRateHz}
          onChange={(oximetryRateHz) => updateSettings({ oximetryRateHz })}
        />
      </Field>
      <ReplayControl
        schema={oximetryRecordingSchema}
        pickTextFile={pickTextFile}
        queueLength={settings.oximetryQueue.length}
        onQueue={(recording) =>
          updateSettings({ oximetryQueue: [...settings.oximetryQueue, recording] })
        }
        onClearQueue={() => updateSettings({ oximetryQueue: [] })}
      />
    </ControlSection>
  );
}
