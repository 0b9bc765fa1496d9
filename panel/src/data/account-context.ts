import { createContext } from 'react';

import type { Account } from '@/panel/src/data/account';
import { useRequiredContext } from '@/src/shared/services/use-required-context';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
