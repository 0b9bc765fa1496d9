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

export function toViewProps({
  gap = 'small',
  align,
  justify,
  flex,
  style,
  ...viewProps
}: StackProps): ViewProps {
  return {
    ...viewProps,
    style: [
      gapStyles[gap],
      align && alignStyles[align],
      justify && justifyStyles[justify],
      flex && flexStyles[flex],
      style,
    ],
  };
}

/** Lays its children out vertically. */
export function Stack(props: StackProps): ReactElement {
  return <View {...toViewProps(props)} />;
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
