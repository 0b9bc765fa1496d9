import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import { type ColorName, colors, iconSizes } from '@/src/shared/theme/tokens';

export type IconName = keyof typeof MaterialIcons.glyphMap;

type IconProps = {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
  /** Without a label the icon is decorative, and screen readers skip it. */
  label?: string;
};

export function Icon({ name, size = 'medium', color = 'primary', label }: IconProps): ReactElement {
  return (
    <MaterialIcons
      name={name}
      size={iconSizes[size]}
      color={colors[color]}
      role="img"
      aria-label={label}
      aria-hidden={label === undefined}
    />
  );
}
