import type { Transcription } from '../../../api/types'
import type { Authorizer } from '../../../session/authorizer'

export interface StatusSubscription extends Pick<
  Authorizer,
  'getAccessToken' | 'renewAccessToken'
> {
  apiUrl: string
  onConnectionChange(isConnected: boolean): void
  onUpdate(transcription: Transcription): void
}

/** Pushes each change of the signed-in user's transcriptions. */
export interface StatusChannel {
  /** Returns a function that disconnects. */
  connect(subscription: StatusSubscription): () => void
}
