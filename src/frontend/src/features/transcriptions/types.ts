import type { Transcription } from '@scorelark/client-core'

export interface TranscriptionDialogProps {
  transcription: Transcription
  onClose: () => void
}
