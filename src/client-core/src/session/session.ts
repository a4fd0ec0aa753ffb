import { noop, type QueryClient } from '@tanstack/react-query'
import { queryKeys } from '../api/queryKeys'
import type { Account, IssuedTokens } from '../api/types'
import { purgeCache } from '../cache/cacheKeys'
import type { KeyValueStorage } from '../cache/KeyValueStorage'
import { persistQueries } from '../cache/queryPersistence'
import type { Credentials } from './credentials'
import type { SessionStore } from './sessionStore'

/** The storage key of the signed-in user's id. */
export const SESSION_KEY = 'session.userId'

interface SessionDependencies {
  store: SessionStore
  credentials: Credentials
  storage: KeyValueStorage
  resultStorage: KeyValueStorage
  queryClient: QueryClient
  /** Loads what else must be ready before the first screen of `userId`. */
  loadUserData(userId: string): Promise<void>
}

export interface Session {
  store: SessionStore
  /** Resumes the stored session without a request, so that it also works offline. */
  restore(): Promise<void>
  begin(tokens: IssuedTokens, account: Account): Promise<void>
  /** Discards the tokens and everything that is cached for the user. */
  end(options?: { isExpired: boolean }): Promise<void>
}

export function createSession(dependencies: SessionDependencies): Session {
  const { store, credentials, storage, resultStorage, queryClient, loadUserData } = dependencies
  let restoration: Promise<void> | undefined
  let stopPersistence: () => void = noop

  function purgeCaches(keptUserId: string | null) {
    return Promise.allSettled([
      purgeCache(storage, keptUserId),
      purgeCache(resultStorage, keptUserId),
    ])
  }

  async function activateUser(userId: string, account?: Account) {
    await purgeCaches(userId)
    stopPersistence = await persistQueries(queryClient, storage, userId)
    if (account) queryClient.setQueryData(queryKeys.account, account)
    await loadUserData(userId)
    store.setState({ status: 'signedIn', userId, isExpired: false })
  }

  // Both are required: iOS keeps keychain entries after an uninstall, and cookies expire.
  async function findStoredUserId() {
    return (await credentials.getRefreshHeaders()) && storage.getItem(SESSION_KEY)
  }

  async function restoreOnce() {
    const userId = await findStoredUserId().catch(() => null)
    if (userId) return activateUser(userId)
    await endSession()
  }

  async function endSession({ isExpired } = { isExpired: false }) {
    stopPersistence()
    const removals = [credentials.clear(), storage.removeItem(SESSION_KEY), purgeCaches(null)]
    store.setState({ status: 'signedOut', userId: null, isExpired })
    queryClient.getQueryCache().clear()
    await Promise.allSettled(removals)
  }

  return {
    store,
    restore: () => (restoration ??= restoreOnce()),
    async begin(tokens, account) {
      stopPersistence()
      await credentials.save(tokens)
      await storage.setItem(SESSION_KEY, account.id)
      queryClient.getQueryCache().clear()
      await activateUser(account.id, account)
    },
    end: endSession,
  }
}
