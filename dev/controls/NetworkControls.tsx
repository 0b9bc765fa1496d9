import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { useSyncExternalStore, type ReactElement } from 'react';

import { ControlSection } from '@/dev/controls/ControlSection';
import type { SettableNetworkMonitor } from '@/src/lib/network/network-monitor';
import { SwitchRow } from '@/src/shared/ui/SwitchRow';

type NetworkControlsProps = { network: SettableNetworkMonitor; firestore: Firestore };

export function NetworkControls({ network, firestore }: NetworkControlsProps): ReactElement {
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);

  function setAirplaneMode(isEnabled: boolean): void {
    void (isEnabled ? disableNetwork(firestore) : enableNetwork(firestore));
    network.setOnline(!isEnabled);
  }

  return (
    <ControlSection title="Network">
      <SwitchRow label="Airplane mode" isOn={!isOnline} onChange={setAirplaneMode} />
    </ControlSection>
  );
}
