import { createClient, SESSION_KEY, socketStatusChannel, type Client } from '@scorelark/client-core'
import { version } from '../../package.json'
import { createCookieCredentials } from './cookieCredentials'
import { network } from './network'
import { localKeyValueStorage, resultStorage } from './storage'
import { uploadTransport } from './uploadTransport'

export function createBrowserClient(): Client {
  // All tabs share the refresh cookie, so each one follows a sign-in or sign-out in another.
  window.addEventListener('storage', (event) => {
    if (event.key === SESSION_KEY) window.location.reload()
  })

  return createClient({
    apiUrl: window.location.origin,
    appVersion: version,
    credentials: createCookieCredentials(),
    storage: localKeyValueStorage,
    resultStorage,
    network,
    uploadTransport,
    statusChannel: socketStatusChannel,
  })
}
