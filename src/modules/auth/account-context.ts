import { createContext } from 'react';

import type { StoredAccount } from '@/src/modules/auth/stored-account';
import { useRequiredContext } from '@/src/shared/services/use-required-context';

export const AccountContext = createContext<StoredAccount | null>(null);

export function useAccount(): StoredAccount {
  return useRequiredContext(AccountContext, 'AccountContext');
}
