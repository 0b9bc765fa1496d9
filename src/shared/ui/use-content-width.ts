import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/src/shared/theme/tokens';

/** The narrow gutter, and the border and compact padding of a card, on both sides. */
const CARD_INSETS = 2 * (spacing.medium + 1 + spacing.compact);

type ContentWidth = { width: number; onLayout: (event: LayoutChangeEvent) => void };

/** Measures a view. Until its first layout, assumes that it fills a card, so it is never blank. */
export function useContentWidth(): ContentWidth {
  const { width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(
    Math.floor(Math.min(windowWidth, sizes.contentMaxWidth) - CARD_INSETS),
  );

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) setWidth(Math.floor(layout.width));
  }

  return { width, onLayout };
}
