import { useStore } from 'zustand'
import { useClient } from '../../../client/ClientProvider'
import { useIsOnline } from '../../../client/useIsOnline'

const FALLBACK_INTERVAL_MS = 3000
/** A connected socket can still lose an event, for example while the broker restarts. */
const CONNECTED_INTERVAL_MS = 15_000

/** How often to poll an unfinished job, in milliseconds, or false while offline. */
export function usePollInterval(): number | false {
  const { isConnected } = useStore(useClient().liveStatus.store)
  return useIsOnline() && (isConnected ? CONNECTED_INTERVAL_MS : FALLBACK_INTERVAL_MS)
}
