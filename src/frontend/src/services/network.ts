import type { NetworkMonitor } from '@scorelark/client-core'

export const network: NetworkMonitor = {
  subscribe(listener) {
    const subscription = new AbortController()
    const reportStatus = () => listener(navigator.onLine)
    window.addEventListener('online', reportStatus, { signal: subscription.signal })
    window.addEventListener('offline', reportStatus, { signal: subscription.signal })
    reportStatus()
    return () => subscription.abort()
  },
}
