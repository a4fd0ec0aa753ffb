import type { Transcription } from '@scorelark/client-core'

export interface TranscriptionDialogProps {
  transcription: Transcription
  onClose: () => void
}

export interface EntryDialogProps {
  entry: { id: string; title: string; isUpload?: boolean }
  onClose: () => void
}
