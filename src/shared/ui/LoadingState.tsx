import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, spacing } from '@/src/shared/theme/tokens';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation('ui');

  return (
    <Stack
      accessible
      role="status"
      gap="compact"
      align="center"
      justify="center"
      style={styles.container}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Typography variant="secondary" align="center">
        {message ?? t('loading')}
      </Typography>
    </Stack>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, padding: spacing.large } });
