import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones } from '@/src/shared/theme/tokens';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { backgroundStyles, toneStyles } from '@/src/shared/ui/token-styles';
import { Typography } from '@/src/shared/ui/Typography';

type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** A white badge, for use on a banner of the same tone. */
  isOnTint?: boolean;
};

export function Badge({ label, tone = 'neutral', icon, isOnTint }: BadgeProps): ReactElement {
  const { foreground } = tones[tone];

  return (
    <View style={styles.container}>
      <View style={[styles.pill, isOnTint ? backgroundStyles.card : toneStyles[tone]]}>
        {icon && <Icon name={icon} size="small" color={foreground} />}
        <Typography variant="badge" color={foreground}>
          {label}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A column stretches its children; this row keeps the pill at the width of its label.
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 10,
    paddingVertical: spacing.tiny,
    borderRadius: radii.card,
  },
});
