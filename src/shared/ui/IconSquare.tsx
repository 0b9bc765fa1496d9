import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone, tones } from '@/src/shared/theme/tokens';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { toneStyles } from '@/src/shared/ui/token-styles';

type IconSquareProps = { icon: IconName; tone?: Tone; size?: 'medium' | 'large' | 'extraLarge' };

export function IconSquare({
  icon,
  tone = 'primary',
  size = 'medium',
}: IconSquareProps): ReactElement {
  return (
    <View style={[styles.square, styles[size], toneStyles[tone]]}>
      <Icon name={icon} size={size} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
  medium: { width: 34, height: 34, borderRadius: radii.control },
  large: { width: 48, height: 48, borderRadius: radii.control },
  extraLarge: { width: 76, height: 76, borderRadius: radii.leadingCard },
});
