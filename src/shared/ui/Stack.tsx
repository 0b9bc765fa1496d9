import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '@/src/shared/theme/tokens';

export type StackProps = ViewProps & {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
};

/** Lays its children out vertically. */
export function Stack({
  gap = 'small',
  align,
  justify,
  flex,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[{ gap: spacing[gap], alignItems: align, justifyContent: justify, flex }, style]}
    />
  );
}
