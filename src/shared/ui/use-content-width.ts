import { createContext } from 'react';

import { useRequiredContext } from '@/src/shared/services/use-required-context';

export const ContentWidthContext = createContext<number | null>(null);

/** The inner width of the nearest Card or ScreenLayout. It is known before the first layout. */
export function useContentWidth(): number {
  return useRequiredContext(ContentWidthContext, 'ContentWidthContext');
}
