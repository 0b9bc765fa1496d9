import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevices } from '@/src/modules/devices/DevicesProvider';
import type { DeviceKind } from '@/src/records/device';
import { Button } from '@/src/shared/ui/Button';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';

export function ForgetDeviceButton({ kind }: { kind: DeviceKind }): ReactElement {
  const { t } = useTranslation('devices');
  const { forgetDevice } = useDevices().controllers[kind];
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmForget(): void {
    setIsConfirming(false);
    forgetDevice();
  }

  return (
    <>
      <Button
        variant="dangerText"
        label={t(`forget.${kind}.action`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t(`forget.${kind}.title`)}
        message={t('forget.message')}
        confirmLabel={t('forget.confirm')}
        onConfirm={confirmForget}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
