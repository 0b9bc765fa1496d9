import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { getTranslator } from '@/src/shared/i18n/i18n';
import { colors, spacing } from '@/src/shared/theme/tokens';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

const t = getTranslator('ui');

export function LoadingState({ message }: { message?: string }): ReactElement {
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
