import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/src/shared/branding/Logo';
import { brandGradient, sizes, spacing } from '@/src/shared/theme/tokens';
import { Card } from '@/src/shared/ui/Card';
import { KeyboardScrollView } from '@/src/shared/ui/KeyboardScrollView';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

type BrandLayoutProps = {
  title: string;
  subtitle?: string;
  /** Links below the card. */
  footer?: ReactNode;
  /** The content of the card. */
  children: ReactNode;
};

/** The layout of the screens before sign-in. It needs no navigator. */
export function BrandLayout({ title, subtitle, footer, children }: BrandLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient colors={brandGradient} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
        <KeyboardScrollView
          contentStyle={[styles.content, { paddingBottom: insets.bottom + spacing.large }]}
        >
          <Logo />
          <Stack gap="tiny">
            <Typography role="heading" variant="headline" align="center">
              {title}
            </Typography>
            {subtitle ? (
              <Typography color="textSecondary" align="center">
                {subtitle}
              </Typography>
            ) : null}
          </Stack>
          <Stack>
            <Card variant="leading" gap="medium">
              {children}
            </Card>
            {footer}
          </Stack>
        </KeyboardScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.large,
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    padding: spacing.large,
  },
});
