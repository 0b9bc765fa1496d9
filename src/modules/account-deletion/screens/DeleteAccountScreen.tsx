import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestDeletion } from '@/src/modules/account-deletion/use-pending-deletions';
import { useAccount } from '@/src/modules/auth/account-context';
import { useIsOnline } from '@/src/shared/services/use-is-online';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';
import { DividedCard } from '@/src/shared/ui/DividedCard';
import { Icon } from '@/src/shared/ui/Icon';
import { ListRow } from '@/src/shared/ui/ListRow';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

const CONSEQUENCES = [
  { scope: 'phone', icon: 'phonelink-erase' },
  { scope: 'server', icon: 'cloud-off' },
  { scope: 'elsewhere', icon: 'info-outline' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'auth']);
  const { email } = useAccount();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const request = useMutation({ mutationFn: useRequestDeletion() });

  return (
    <ScreenLayout
      title={t('deleteAccount.title')}
      subtitle={email}
      footer={
        <Button
          label={t('deleteAccount.submit')}
          variant="danger"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Banner tone="warning" message={t('deleteAccount.warning')} />
      {!isOnline && <Banner tone="neutral" icon="cloud-off" message={t('deleteAccount.offline')} />}
      <DividedCard>
        {CONSEQUENCES.map(({ scope, icon }) => (
          <ListRow
            key={scope}
            leading={<Icon name={icon} />}
            title={t(`deleteAccount.${scope}Title`)}
            subtitle={t(`deleteAccount.${scope}Text`)}
          />
        ))}
      </DividedCard>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('deleteAccount.confirmTitle')}
        message={t('deleteAccount.confirmMessage', { email })}
        confirmLabel={t('deleteAccount.confirm')}
        isDestructive
        isBusy={request.isPending}
        error={request.isError ? t('auth:failure.unknown') : undefined}
        onConfirm={request.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </ScreenLayout>
  );
}
