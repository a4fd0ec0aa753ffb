import { onlineManager, QueryClient } from '@tanstack/react-query'
import { isTransientError } from './ApiError'

const MAX_RETRY_COUNT = 2
const STALE_TIME_MS = 5000

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With the mode 'always', a request fails offline instead of loading forever.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && isTransientError(error) && onlineManager.isOnline(),
      },
      mutations: { networkMode: 'always' },
    },
  })
}
