import { createStore, type StoreApi } from 'zustand'

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn'
  userId: string | null
  /** Whether the server, rather than the user, ended the last session. */
  isExpired: boolean
}

export type SessionStore = StoreApi<SessionState>

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: 'restoring', userId: null, isExpired: false }))
}
