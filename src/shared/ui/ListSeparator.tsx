import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spacing } from '@/src/shared/theme/tokens';

/** The ItemSeparatorComponent of a list of cards. */
export function ListSeparator(): ReactElement {
  return <View style={{ height: spacing.compact }} />;
}
