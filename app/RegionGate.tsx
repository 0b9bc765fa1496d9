import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';

import { StorageErrorScreen } from '@/src/modules/auth/screens/StorageErrorScreen';
import { isRegionConfirmed } from '@/src/modules/region/region-confirmation';
import { RegionScreen } from '@/src/modules/region/screens/RegionScreen';
import { useServices } from '@/src/shared/services/services';
import { LoadingState } from '@/src/shared/ui/LoadingState';

export function RegionGate({ children }: PropsWithChildren): ReactNode {
  const { secureStorage } = useServices();
  const {
    data: isConfirmed,
    status,
    refetch,
  } = useQuery({
    queryKey: ['regionConfirmation'],
    queryFn: () => isRegionConfirmed(secureStorage),
  });

  if (status === 'pending') return <LoadingState />;
  if (status === 'error') return <StorageErrorScreen onRetry={refetch} />;
  return isConfirmed ? children : <RegionScreen onConfirmed={refetch} />;
}
