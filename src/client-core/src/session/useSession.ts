import { useStore } from 'zustand'
import { useClient } from '../client/ClientProvider'
import type { SessionState } from './sessionStore'

export function useSession(): SessionState {
  return useStore(useClient().session.store)
}
