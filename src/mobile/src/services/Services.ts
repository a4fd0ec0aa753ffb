import type { ClientAdapters } from '@scorelark/client-core'
import type { ComponentType } from 'react'
import type { View } from 'react-native'
import type { AudioFiles } from './audioFiles'
import type { DocumentPicker, ShareSheet } from './documents'
import type { Files } from './files'
import type { MicrophonePermission, Recorder } from './microphone'
import type { ScoreWebViewProps } from './webView'

/** Everything that needs a native library. An entry point passes the implementations to `App`. */
export interface Services {
  clientAdapters: ClientAdapters
  audioFiles: AudioFiles
  clipboard: { getText(): Promise<string>; setText(text: string): void }
  documentPicker: DocumentPicker
  files: Files
  keepAwake: { activate(): void; deactivate(): void }
  microphonePermission: MicrophonePermission
  recorder: Recorder
  ScoreWebView: ComponentType<ScoreWebViewProps>
  shareSheet: ShareSheet
  splashScreen: { hide(): Promise<void> }
  viewCapture: { captureDataUri(view: View): Promise<string> }
}
