import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { logError } from '@/src/lib/error-log/error-log';

export function createQueryClient(): QueryClient {
  // 'always' stops react-query from pausing local work while the phone is offline.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logError('query', error) }),
    mutationCache: new MutationCache({ onError: (error) => logError('mutation', error) }),
    defaultOptions: { queries: { ...options, refetchOnWindowFocus: false }, mutations: options },
  });
}
