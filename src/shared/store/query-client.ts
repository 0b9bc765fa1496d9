import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // 'always' stops react-query from pausing local work while the phone is offline.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, refetchOnWindowFocus: false }, mutations: options },
  });
}
