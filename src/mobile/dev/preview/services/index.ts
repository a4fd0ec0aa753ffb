import {
  createStoredCredentials,
  socketStatusChannel,
  type ClientAdapters,
} from '@scorelark/client-core'
import { version } from '../../../package.json'
import type { Services } from '../../../src/services/Services'
import { DEV_API_URL } from '../../apiUrl'
import { FakeBilling } from '../../FakeBilling'
import { audioFiles } from './audioFiles'
import { documentPicker, shareSheet } from './documents'
import { files, uploadTransport } from './files'
import { microphonePermission, recorder } from './microphone'
import { ScoreWebView } from './ScoreWebView'
import { createLocalStorage, resultStorage } from './storage'
import { showSystemDialog } from './systemDialog'
import { viewCapture } from './viewCapture'

const KEYCHAIN_KEY = 'keychain'

const credentials = createStoredCredentials({
  load: async () => JSON.parse(localStorage.getItem(KEYCHAIN_KEY) ?? 'null'),
  save: async (tokens) => localStorage.setItem(KEYCHAIN_KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(KEYCHAIN_KEY),
})

const network: ClientAdapters['network'] = {
  subscribe(listener) {
    const subscription = new AbortController()
    window.addEventListener('online', () => listener(true), { signal: subscription.signal })
    window.addEventListener('offline', () => listener(false), { signal: subscription.signal })
    listener(navigator.onLine)
    return () => subscription.abort()
  },
}

export const previewServices: Services = {
  clientAdapters: {
    apiUrl: DEV_API_URL,
    appVersion: version,
    billing: new FakeBilling(createLocalStorage('store'), showSystemDialog),
    credentials,
    network,
    resultStorage,
    statusChannel: socketStatusChannel,
    storage: createLocalStorage('app'),
    uploadTransport,
  },
  audioFiles,
  clipboard: {
    getText: () => navigator.clipboard.readText(),
    setText: (text) => navigator.clipboard.writeText(text),
  },
  documentPicker,
  files,
  keepAwake: { activate() {}, deactivate() {} },
  microphonePermission,
  recorder,
  ScoreWebView,
  shareSheet,
  splashScreen: { async hide() {} },
  viewCapture,
}
