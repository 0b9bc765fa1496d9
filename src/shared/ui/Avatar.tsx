import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/src/shared/theme/tokens';
import { Typography } from '@/src/shared/ui/Typography';

type AvatarProps = { initials: string; size?: 'medium' | 'large' };

export function Avatar({ initials, size = 'medium' }: AvatarProps): ReactElement {
  return (
    <View aria-hidden style={[styles.circle, styles[size]]}>
      <Typography
        variant={size === 'large' ? 'section' : 'bodyStrong'}
        color="primary"
        allowFontScaling={false}
      >
        {initials}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tintStrong,
  },
  medium: { width: 42, height: 42 },
  large: { width: 52, height: 52 },
});
