import type { components } from './generated/schema'

export type Schemas = components['schemas']

export type Account = Schemas['AccountResponse']
export type Difficulty = Schemas['Difficulty']
export type Entitlement = Schemas['EntitlementResponse']
export type Export = Schemas['ExportResponse']
export type ExportFormat = Schemas['ExportFormat']
export type ExportRequest = Schemas['CreateExportRequest']
export type Family = Schemas['Family']
export type Instrument = Schemas['InstrumentResponse']
export type IssuedTokens = Schemas['TokenResponse']
export type MidiTiming = Schemas['MidiTiming']
export type Mode = Schemas['Mode']
export type PaperSize = Schemas['PaperSize']
export type ServerErrorCode = Schemas['ErrorCode']
export type ShareLink = Schemas['ShareLinkResponse']
export type SharedTranscription = Schemas['SharedTranscriptionResponse']
export type Source = Schemas['SourceResponse']
export type SourceKind = Schemas['SourceKind']
export type StoreReceipt = Schemas['ReceiptRequest']
export type Transcription = Schemas['TranscriptionResponse']
export type TranscriptionPage = Schemas['TranscriptionPageResponse']
export type TranscriptionStatus = Schemas['TranscriptionStatus']
export type VideoPreview = Schemas['VideoPreviewResponse']

/** What the user chooses for a transcription, apart from its source. */
export type TranscriptionSettings = Omit<
  Schemas['CreateTranscriptionRequest'],
  'sourceId' | 'idempotencyKey'
>
