import { type ReactElement, useCallback } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';

import { type LiveReadout, READOUT_FORMATTERS } from '@/src/modules/spirometry/live/live-readouts';
import type { LiveFrame, TrialRecorder } from '@/src/modules/spirometry/live/trial-recorder';
import { useFrameValue } from '@/src/modules/spirometry/live/use-frame-value';
import type { Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { colors, textStyles } from '@/src/shared/theme/tokens';
import { ValueTile } from '@/src/shared/ui/ValueTile';

const t = getTranslator('spirometry');

// The content of a TextInput is a native prop, which Reanimated can set. That of a Text is not.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

type LiveValueTileProps = { recorder: TrialRecorder; readout: LiveReadout; units: Units };

export function LiveValueTile({ recorder, readout, units }: LiveValueTileProps): ReactElement {
  const formatValue = useCallback(
    (frame: LiveFrame) => READOUT_FORMATTERS[readout](frame, units),
    [readout, units],
  );
  const text = useFrameValue(recorder, formatValue);
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));

  return (
    <ValueTile
      label={t(`live.${readout}`)}
      value={
        <AnimatedTextInput
          readOnly
          aria-label={t(`live.${readout}`)}
          underlineColorAndroid={colors.transparent}
          animatedProps={animatedProps}
          style={styles.value}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { ...textStyles.value, color: colors.primary, padding: 0, pointerEvents: 'none' },
});
