import { useFonts } from 'expo-font';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { BluetoothControls } from '@/dev/controls/BluetoothControls';
import { OximeterControls } from '@/dev/controls/OximeterControls';
import type { PickTextFile } from '@/dev/controls/ReplayControl';
import { SpirometerControls } from '@/dev/controls/SpirometerControls';
import { fontSources } from '@/src/shared/theme/fonts';
import { colors, PRESSED_OPACITY, sizes, spacing } from '@/src/shared/theme/tokens';
import { Icon } from '@/src/shared/ui/Icon';
import { Typography } from '@/src/shared/ui/Typography';
import type { FakeDeviceLink } from '@/test/fakes/device/fake-device-link';

const SIDE_PANEL_WIDTH = 360;
/** The app takes its width from the window, so the panel may use only what exceeds its maximum. */
const WIDE_WINDOW_MIN_WIDTH = sizes.contentMaxWidth + SIDE_PANEL_WIDTH;

type DevControlsProps = {
  /** Null hides the device sections. */
  deviceLink: FakeDeviceLink | null;
  pickTextFile: PickTextFile;
  /** Further ControlSection elements, shown after the device sections. */
  sections?: ReactNode;
  children: ReactNode;
};

/**
 * The panel takes its space from the app and never overlaps it. The app's own SafeAreaProvider
 * measures the remaining frame, so its insets stay correct.
 */
export function DevControls({
  deviceLink,
  pickTextFile,
  sections,
  children,
}: DevControlsProps): ReactElement {
  const [areFontsLoaded] = useFonts(fontSources);
  const [isExpanded, setIsExpanded] = useState(false);
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_MIN_WIDTH;

  return (
    <SafeAreaProvider style={isWide && styles.wideWindow}>
      <View style={styles.app}>{children}</View>
      {areFontsLoaded && (
        <SafeAreaView
          role="complementary"
          aria-label="Simulator controls"
          edges={isWide ? ['top', 'right', 'bottom'] : ['bottom']}
          style={[styles.panel, isWide ? styles.sidePanel : isExpanded && styles.expandedPanel]}
        >
          <Pressable
            role="button"
            aria-expanded={isWide || isExpanded}
            disabled={isWide}
            onPress={() => setIsExpanded(!isExpanded)}
            style={({ pressed }) => [styles.bar, pressed && styles.pressed]}
          >
            <Typography variant="smallLabel" color="onPrimary">
              Simulator
            </Typography>
            {!isWide && (
              <Icon name={isExpanded ? 'expand-more' : 'expand-less'} color="onPrimary" />
            )}
          </Pressable>
          {(isWide || isExpanded) && (
            <ScrollView style={styles.scrollView} contentContainerStyle={styles.sections}>
              {deviceLink && (
                <>
                  <SpirometerControls deviceLink={deviceLink} pickTextFile={pickTextFile} />
                  <OximeterControls deviceLink={deviceLink} pickTextFile={pickTextFile} />
                  <BluetoothControls deviceLink={deviceLink} />
                </>
              )}
              {sections}
            </ScrollView>
          )}
        </SafeAreaView>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  wideWindow: { flexDirection: 'row' },
  app: { flex: 1, overflow: 'hidden' },
  panel: { backgroundColor: colors.text },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  expandedPanel: { height: '45%' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    minHeight: spacing.extraLarge,
  },
  pressed: { opacity: PRESSED_OPACITY },
  scrollView: { backgroundColor: colors.track },
  sections: { padding: spacing.compact, gap: spacing.compact },
});
