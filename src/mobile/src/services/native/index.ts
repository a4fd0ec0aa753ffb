import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import Clipboard from '@react-native-clipboard/clipboard'
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { socketStatusChannel, type BillingService } from '@scorelark/client-core'
import BootSplash from 'react-native-bootsplash'
import { getVersion } from 'react-native-device-info'
import type { Services } from '../Services'
import { audioFiles, setPlaybackCategory } from './audioFiles'
import { credentials } from './credentials'
import { documentPicker, shareSheet } from './documents'
import { files } from './files'
import { microphonePermission, recorder } from './microphone'
import { network } from './network'
import { resultStorage } from './resultStorage'
import { ScoreWebView } from './ScoreWebView'
import { uploadTransport } from './uploadTransport'
import { viewCapture } from './viewCapture'

interface NativeServicesOptions {
  apiUrl: string
  billing: BillingService
}

/** Only entry points import this directory: its libraries need their native modules at import. */
export function createNativeServices({ apiUrl, billing }: NativeServicesOptions): Services {
  setPlaybackCategory()
  return {
    clientAdapters: {
      apiUrl: apiUrl.replace(/\/$/, ''),
      appVersion: getVersion(),
      billing,
      credentials,
      network,
      resultStorage,
      statusChannel: socketStatusChannel,
      storage: createAsyncStorage('scorelark'),
      uploadTransport,
    },
    audioFiles,
    clipboard: { getText: Clipboard.getString, setText: Clipboard.setString },
    documentPicker,
    files,
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
    microphonePermission,
    recorder,
    ScoreWebView,
    shareSheet,
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
    viewCapture,
  }
}
