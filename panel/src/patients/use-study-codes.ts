import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/panel/src/data/account-context';
import { listStudyCodes } from '@/panel/src/patients/patient-queries';

/** Empty until the server has responded. */
export function useStudyCodes(): string[] {
  const account = useAccount();
  const { data: studyCodes = [] } = useQuery({
    queryKey: ['studyCodes', account.ownerId],
    queryFn: () => listStudyCodes(account),
    retry: true,
  });
  return studyCodes;
}
