import type { Instrument, Schemas } from '../api/types'

export type Revision = Schemas['RevisionDocument']
export type Part = Revision['parts'][number]
export type Note = Revision['notes'][number]
export type Beat = Revision['beats'][number]
export type Measure = Revision['measures'][number]
export type Key = Measure['key']
export type { Instrument }
export type RevisionSummary = Schemas['RevisionSummaryResponse']
export type PutNote = Required<Schemas['PutNote']>
export type Operation =
  PutNote | Exclude<Schemas['SaveRevisionRequest']['operations'][number], { type: 'putNote' }>
export type Preview = Schemas['RevisionPreviewResponse']
export type Chunk = Schemas['ChunkResponse']
export type ChunkRange = Required<Schemas['ChunkRange']>

export type ScoreSource =
  { kind: 'owned'; transcriptionId: string } | { kind: 'shared'; token: string }

export interface Score {
  revision: Revision
  instruments: Instrument[]
}

/** A score's parts without its notes. */
export interface Ensemble {
  revision: Pick<Revision, 'parts'>
  instruments: Instrument[]
}

export type Timeline = Pick<Revision, 'beats' | 'measures' | 'durationSec'>

export interface MeasureRange {
  firstMeasureIndex: number
  lastMeasureIndex: number
}

export type AudioSource =
  { kind: 'transcription' } | { kind: 'original' } | { kind: 'stem' | 'backing'; part: Part }
