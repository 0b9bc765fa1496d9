import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Preference } from '@/src/lib/database/preferences';
import { useServices } from '@/src/shared/services/services';
import { useStore } from '@/src/shared/store/store-context';
import { usePreference } from '@/src/shared/store/use-preference';
import { Banner } from '@/src/shared/ui/Banner';

/** expo-notifications cannot read the permission, so the result of the last request is stored. */
const exactAlarmsPreference: Preference<boolean> = {
  key: 'areExactAlarmsAllowed',
  schema: z.boolean(),
  defaultValue: false,
};

export function ExactAlarmBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { requestExactAlarms } = useServices().notifications;
  const store = useStore();
  const isAllowed = usePreference(exactAlarmsPreference);
  const request = useMutation({
    mutationFn: requestExactAlarms,
    onSuccess: (isGranted) =>
      store.tryTransaction((writer) => writer.savePreference(exactAlarmsPreference, isGranted)),
  });
  if (requestExactAlarms === undefined || isAllowed) return null;

  return (
    <Banner
      icon="alarm"
      message={t(request.isError ? 'exactAlarms.failed' : 'exactAlarms.message')}
      action={{ label: t('exactAlarms.action'), onPress: request.mutate }}
    />
  );
}
