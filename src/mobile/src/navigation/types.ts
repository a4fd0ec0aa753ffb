import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { SourceSelection } from '../features/sources/SourceSelection'

export type RootStackParamList = {
  Welcome: undefined
  SignIn: { isNewAccount: boolean }
  ForgotPassword: { email: string }
  Songbook: undefined
  NewSource: undefined
  ModeAndInstruments: SourceSelection
  /** `jobId` is the id of a queued upload or of a transcription. */
  Processing: { jobId: string; continuesToExport?: boolean }
  ResultViewer: { transcriptionId: string }
  SharedView: { token: string }
  Export: { transcriptionId: string }
  Paywall: undefined
  Account: undefined
}

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>

declare global {
  // React Navigation reads this interface to type `useNavigation`.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
