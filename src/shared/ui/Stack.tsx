import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { SpacingName } from '@/src/shared/theme/tokens';
import { gapStyles } from '@/src/shared/ui/token-styles';

export type StackProps = ViewProps & {
  gap?: SpacingName;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  flex?: keyof typeof flexStyles;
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
      style={[
        gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        flex && flexStyles[flex],
        style,
      ]}
    />
  );
}

const flexStyles = StyleSheet.create({ 1: { flex: 1 }, 2: { flex: 2 } });

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
  'space-evenly': { justifyContent: 'space-evenly' },
});
