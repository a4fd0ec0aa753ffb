import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/query-persist-client-core'
import { noop, type Query, type QueryClient } from '@tanstack/react-query'
import { getErrorCode } from '../api/ApiError'
import { queryKeys } from '../api/queryKeys'
import { buildCacheKey } from './cacheKeys'
import type { KeyValueStorage } from './KeyValueStorage'

const WRITE_INTERVAL_MS = 250

/** Prefixes of the queries whose last data stays available offline and after a restart. */
const PERSISTED_QUERY_KEYS = [
  queryKeys.account,
  queryKeys.instruments,
  queryKeys.songbook('', 'all'),
  queryKeys.transcriptions,
]

// The library's default drops a query whose latest fetch failed, as every offline fetch does.
function hasPersistedData({ meta, state }: Query) {
  const data = state.data as { status?: string } | undefined
  const isDeleted = data?.status === 'deleted' || getErrorCode(state.error) === 'NOT_FOUND'
  return meta?.isPersisted === true && data !== undefined && !isDeleted
}

function serializeWithoutErrors({ clientState, ...client }: PersistedClient) {
  const queries = clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }))
  return JSON.stringify({ ...client, clientState: { queries } })
}

/** Restores the queries of `userId`, then stores their changes until the returned function is called. */
export async function persistQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  userId: string
): Promise<() => void> {
  for (const queryKey of PERSISTED_QUERY_KEYS) {
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity, meta: { isPersisted: true } })
  }

  let isStopped = false
  const persister = createAsyncStoragePersister({
    key: buildCacheKey(userId, 'queries'),
    throttleTime: WRITE_INTERVAL_MS,
    serialize: serializeWithoutErrors,
    storage: {
      getItem: (key) => storage.getItem(key),
      // A throttled write can still be due after a sign-out has purged the storage.
      setItem: (key, value) => (isStopped ? undefined : storage.setItem(key, value)),
      removeItem: (key) => storage.removeItem(key),
    },
  })

  // The library discards an unreadable cache and then rethrows.
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(noop)
  void queryClient.invalidateQueries()

  const unsubscribe = persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: { shouldDehydrateQuery: hasPersistedData },
  })
  return () => {
    isStopped = true
    unsubscribe()
  }
}
