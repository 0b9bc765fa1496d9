import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/src/shared/theme/tokens';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

type SectionProps = {
  title: string;
  description?: string;
  /** A bold heading, or a small uppercase label. */
  variant?: 'section' | 'overline';
  action?: ReactNode;
  children?: ReactNode;
};

export function Section({
  title,
  description,
  variant = 'section',
  action,
  children,
}: SectionProps): ReactElement {
  const heading = (
    <Typography role="heading" variant={variant}>
      {title}
    </Typography>
  );

  return (
    <Stack style={styles.section}>
      {description || action ? (
        <Row gap="medium">
          <Stack gap="none" flex={1}>
            {heading}
            {description ? <Typography variant="secondary">{description}</Typography> : null}
          </Stack>
          {action}
        </Row>
      ) : (
        heading
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.tiny } });
