import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/src/shared/theme/tokens';
import type { IconName } from '@/src/shared/ui/Icon';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  tone?: Tone;
  /** The buttons. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Stack gap="medium" align="center" justify="center" style={styles.container}>
      <IconSquare icon={icon} tone={tone} size="extraLarge" />
      <Stack gap="tiny" style={styles.text}>
        <Typography role="heading" variant="section" align="center">
          {title}
        </Typography>
        {message ? (
          <Typography color="textSecondary" align="center">
            {message}
          </Typography>
        ) : null}
      </Stack>
      {children ? <Stack style={styles.actions}>{children}</Stack> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.large },
  text: { width: '100%', maxWidth: 320 },
  actions: { minWidth: 180, maxWidth: '100%' },
});
