import type { ReactElement } from 'react';

import { ControlSection } from '@/dev/controls/ControlSection';
import { SelectControl } from '@/dev/controls/SelectControl';
import { useSimulatorSettings } from '@/dev/controls/use-simulator-settings';
import { SwitchRow } from '@/src/shared/ui/SwitchRow';
import type { FakeDeviceLink } from '@/test/fakes/device/fake-device-link';
import type { SimulatorSettings } from '@/test/fakes/device/simulator-settings';

const ADAPTER_LABELS: Record<SimulatorSettings['adapterState'], string> = {
  ready: 'On',
  powered_off: 'Off',
  permission_denied: 'Permission denied',
  unsupported: 'Not supported',
};

const FAILURE_LABELS: Record<SimulatorSettings['connectionFailure'], string> = {
  none: 'Success',
  unreachable: 'No answer',
  pairing_failed: 'Pairing refused',
  no_readings: 'Oximeter sends nothing',
  unsupported_profile: 'Unsupported firmware',
  not_btps: 'Spirometer without BTPS',
  spot_check_only: 'Spot-check oximeter',
};

const SYRINGE_LABELS: Record<SimulatorSettings['syringeScenario'], string> = {
  accurate: 'Correct sensor',
  reads_high: 'Sensor reads 5% high',
  first_stroke_fast: 'First stroke too fast',
  unsupported: 'Command unsupported',
};

export function BluetoothControls({ deviceLink }: { deviceLink: FakeDeviceLink }): ReactElement {
  const settings = useSimulatorSettings(deviceLink);
  const { updateSettings } = deviceLink;

  return (
    <ControlSection title="Bluetooth">
      <SelectControl
        label="Adapter state"
        optionLabels={ADAPTER_LABELS}
        value={settings.adapterState}
        onChange={(adapterState) => updateSettings({ adapterState })}
      />
      <SelectControl
        label="Connection result"
        optionLabels={FAILURE_LABELS}
        value={settings.connectionFailure}
        onChange={(connectionFailure) => updateSettings({ connectionFailure })}
      />
      <SelectControl
        label="Syringe check"
        optionLabels={SYRINGE_LABELS}
        value={settings.syringeScenario}
        onChange={(syringeScenario) => updateSettings({ syringeScenario })}
      />
      <SwitchRow
        label="Devices in range"
        isOn={settings.areDevicesInRange}
        onChange={(areDevicesInRange) => updateSettings({ areDevicesInRange })}
      />
    </ControlSection>
  );
}
