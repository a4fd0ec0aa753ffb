import NetInfo from '@react-native-community/netinfo'
import type { ClientAdapters } from '@scorelark/client-core'

// Only `isConnected` is read, so the reachability check, which polls a Google server, is off.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const network: ClientAdapters['network'] = {
  // `isConnected` is null while the state is unknown, which does not count as offline.
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
}
