import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/src/shared/theme/tokens';
import { KeyboardScrollView } from '@/src/shared/ui/KeyboardScrollView';
import { ScreenHeader, type ScreenHeaderProps } from '@/src/shared/ui/ScreenHeader';
import { ContentWidthContext } from '@/src/shared/ui/use-content-width';
import { useWindowSizeClass } from '@/src/shared/ui/use-window-size-class';

const GUTTERS = { regular: spacing.large, narrow: spacing.medium };

type ScreenLayoutProps = ScreenHeaderProps & {
  /** Narrow on test and result screens. A narrow window always has the narrow gutter. */
  gutter?: keyof typeof GUTTERS;
  /** False when a child scrolls itself, as a FlashList does, or must fit the screen. */
  isScrollable?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** A white bar, or buttons directly on the canvas. */
  footerVariant?: 'bar' | 'plain';
  /** The content scrolls to its top when this changes. */
  scrollResetKey?: string;
  children: ReactNode;
};

export function ScreenLayout({
  gutter = 'regular',
  isScrollable = true,
  footer,
  footerVariant = 'bar',
  scrollResetKey,
  children,
  ...headerProps
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isNarrow } = useWindowSizeClass();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const gutterWidth = GUTTERS[isNarrow ? 'narrow' : gutter];
  const columnStyle = [styles.column, { paddingHorizontal: gutterWidth }];
  const safeWidth = useWindowDimensions().width - insets.left - insets.right;
  const contentWidth = Math.floor(Math.min(safeWidth, sizes.contentMaxWidth) - 2 * gutterWidth);
  const content = <ContentWidthContext value={contentWidth}>{children}</ContentWidthContext>;

  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <ScreenHeader {...headerProps} gutterWidth={gutterWidth} />
      {isScrollable ? (
        <KeyboardScrollView
          scrollResetKey={scrollResetKey}
          contentStyle={[columnStyle, { paddingBottom: contentInset + spacing.medium }]}
        >
          {content}
        </KeyboardScrollView>
      ) : (
        <View style={[columnStyle, styles.fixedContent, { paddingBottom: contentInset }]}>
          {content}
        </View>
      )}
      {footer ? (
        <View style={[footerVariant === 'bar' && styles.footerBar, { paddingBottom: bottomInset }]}>
          <View style={[columnStyle, styles.footer]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  column: {
    alignSelf: 'center',
    gap: spacing.compact,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    paddingTop: spacing.compact,
  },
  fixedContent: { flex: 1 },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footer: { gap: spacing.small, paddingBottom: spacing.compact },
});
