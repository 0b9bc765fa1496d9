import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { APP_VERSION } from '@/src/config/app-version';
import { AccountCard } from '@/src/modules/settings/components/AccountCard';
import { MeasurementSettings } from '@/src/modules/settings/components/MeasurementSettings';
import { SignOutButton } from '@/src/modules/sync/components/SignOutButton';
import { PrivacyPolicyLink } from '@/src/shared/branding/PrivacyPolicyLink';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { DividedCard } from '@/src/shared/ui/DividedCard';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import { ListRow } from '@/src/shared/ui/ListRow';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { Section } from '@/src/shared/ui/Section';
import { Typography } from '@/src/shared/ui/Typography';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const navigation = useNavigation<RootNavigation>();

  return (
    <ScreenLayout header="large" title={t('title')}>
      <AccountCard />
      <MeasurementSettings />
      <Section title={t('clinic')} variant="overline">
        <DividedCard>
          <ListRow
            title={t('devices.title')}
            subtitle={t('devices.subtitle')}
            leading={<IconSquare icon="bluetooth" />}
            hasChevron
            onPress={() => navigation.navigate('DevicePairing')}
          />
          <ListRow
            title={t('reportHeader.title')}
            subtitle={t('reportHeader.subtitle')}
            leading={<IconSquare icon="picture-as-pdf" />}
            hasChevron
            onPress={() => navigation.navigate('ReportHeader')}
          />
        </DividedCard>
      </Section>
      <Section title={t('help')} variant="overline">
        <DividedCard>
          <ListRow
            title={t('auth:instructions.title')}
            leading={<IconSquare icon="menu-book" />}
            hasChevron
            onPress={() => navigation.navigate('Instructions')}
          />
          <ListRow
            title={t('support.title')}
            subtitle={t('support.subtitle')}
            leading={<IconSquare icon="mail-outline" />}
            hasChevron
            onPress={() => navigation.navigate('Support')}
          />
        </DividedCard>
      </Section>
      <Section title={t('account')} variant="overline">
        <DividedCard>
          <ListRow
            title={t('deletion.title')}
            subtitle={t('deletion.subtitle')}
            titleColor="danger"
            leading={<IconSquare icon="delete-outline" tone="danger" />}
            hasChevron
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </DividedCard>
      </Section>
      <SignOutButton />
      <PrivacyPolicyLink />
      <Typography variant="caption" align="center">
        {t('version', { version: APP_VERSION })}
      </Typography>
    </ScreenLayout>
  );
}
