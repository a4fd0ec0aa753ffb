import { createStoredCredentials } from '@scorelark/client-core'
import * as Keychain from 'react-native-keychain'

const service = 'com.scorelark.app.tokens'

// A service holds one username and password, so both tokens are one JSON password.
export const credentials = createStoredCredentials({
  async load() {
    // Android rejects the read after it has invalidated the key; the user then signs in again.
    const entry = await Keychain.getGenericPassword({ service }).catch(() => null)
    return entry ? JSON.parse(entry.password) : null
  },
  async save(tokens) {
    await Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    })
  },
  async clear() {
    await Keychain.resetGenericPassword({ service })
  },
})
