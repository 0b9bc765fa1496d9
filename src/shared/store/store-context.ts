import { createContext } from 'react';

import type { LocalStore } from '@/src/lib/database/local-store';
import { useRequiredContext } from '@/src/shared/services/use-required-context';

export const StoreContext = createContext<LocalStore | null>(null);

/** The signed-in clinician's database. */
export function useStore(): LocalStore {
  return useRequiredContext(StoreContext, 'StoreContext');
}
