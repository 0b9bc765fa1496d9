import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { getTranslator } from '@/src/shared/i18n/i18n';
import { useServices } from '@/src/shared/services/services';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';

const t = getTranslator('common');

export function PrivacyPolicyLink(): ReactElement {
  const { privacyPolicyUrl: url } = useServices();
  // A managed phone may have no browser.
  const request = useMutation({ mutationFn: () => openURL(url) });

  return (
    <>
      <Button label={t('privacyPolicy.link')} variant="text" onPress={request.mutate} />
      {request.isError && <Banner tone="danger" message={t('privacyPolicy.failed', { url })} />}
    </>
  );
}
