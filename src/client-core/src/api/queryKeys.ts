export const queryKeys = {
  account: ['account'],
  plans: ['plans'],
  storeEntitlement: ['storeEntitlement'],
  instruments: ['instruments'],
  /** The prefix of every songbook list. */
  songbooks: ['songbook'],
  songbook: (search: string, status: string): string[] => ['songbook', search, status],
  /** The prefix of every single transcription. */
  transcriptions: ['transcription'],
  transcription: (id: string): string[] => ['transcription', id],
  shareLink: (transcriptionId: string): string[] => ['shareLink', transcriptionId],
  sharedTranscription: (token: string): string[] => ['sharedTranscription', token],
  videoPreview: (videoUrl: string): string[] => ['videoPreview', videoUrl],
}
