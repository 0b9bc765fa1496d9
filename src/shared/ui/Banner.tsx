import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone, tones } from '@/src/shared/theme/tokens';
import { Button } from '@/src/shared/ui/Button';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { toneStyles } from '@/src/shared/ui/token-styles';
import { Typography } from '@/src/shared/ui/Typography';
import { useAnnouncement } from '@/src/shared/ui/use-announcement';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'info-outline',
  success: 'check-circle-outline',
  warning: 'warning-amber',
  danger: 'error-outline',
  info: 'info-outline',
  neutral: 'info-outline',
};

type BannerProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
  children?: ReactNode;
};

export function Banner({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
  children,
}: BannerProps): ReactElement {
  const { foreground } = tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <Stack style={[styles.banner, toneStyles[tone]]}>
      <Stack accessible role={isAlert ? 'alert' : 'status'} gap="tiny">
        <Row align={title ? 'center' : 'flex-start'}>
          <Icon name={icon} color={foreground} />
          <Typography variant={title ? 'section' : 'secondary'} color={foreground}>
            {title ?? message}
          </Typography>
        </Row>
        {title ? <Typography>{message}</Typography> : null}
      </Stack>
      {children}
      {action && <Button variant="secondary" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.compact,
    borderRadius: radii.card,
  },
});
