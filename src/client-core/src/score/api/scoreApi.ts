import type { AxiosInstance } from 'axios'
import type { Schemas } from '../../api/types'
import { getTrackId } from '../player/audioSources'
import type { TrackRequest } from '../player/TrackDriver'
import type {
  AudioSource,
  Chunk,
  ChunkRange,
  Instrument,
  Preview,
  Revision,
  RevisionSummary,
  ScoreSource,
} from '../types'

/** The requests about one score. A view link allows only the first four. */
export interface ScoreApi {
  getInstruments(): Promise<Instrument[]>
  getRevisionNumber(): Promise<number>
  /** Returns the current revision unless `revisionNumber` is given. */
  getRevision(revisionNumber?: number): Promise<Revision>
  getChunks(revisionNumber: number, range: ChunkRange): Promise<Chunk[]>
  previewEdit(request: Schemas['PreviewRevisionRequest']): Promise<Preview>
  saveEdit(request: Schemas['SaveRevisionRequest']): Promise<Revision>
  listRevisions(): Promise<RevisionSummary[]>
  restoreRevision(revisionNumber: number): Promise<Revision>
  getTrackRequest(audioSource: AudioSource): TrackRequest | null
}

function getAudioPath(audioSource: AudioSource): string {
  if (!('part' in audioSource)) return 'audio'
  return `parts/${audioSource.part.id}/${audioSource.kind === 'stem' ? 'stem' : 'backing-track'}`
}

function getScorePath(source: ScoreSource): string {
  return source.kind === 'owned'
    ? `/transcriptions/${encodeURIComponent(source.transcriptionId)}`
    : `/shared/${encodeURIComponent(source.token)}`
}

export function createScoreApi(api: AxiosInstance, source: ScoreSource): ScoreApi {
  const scorePath = getScorePath(source)
  const revisionsPath = `${scorePath}/revisions`
  const get = async <Body>(path: string, params?: object) =>
    (await api.get<Body>(path, { params })).data
  const post = async <Body>(path: string, body?: object) => (await api.post<Body>(path, body)).data

  return {
    getInstruments: () => get('/instruments'),
    async getRevisionNumber() {
      return (await get<Schemas['SharedTranscriptionResponse']>(scorePath)).currentRevisionNumber
    },
    getRevision: (revisionNumber) => get(`${revisionsPath}/${revisionNumber ?? 'current'}`),
    async getChunks(revisionNumber, range) {
      const path = `${revisionsPath}/${revisionNumber}/chunks`
      return (await get<Schemas['ChunkPageResponse']>(path, range)).chunks
    },
    previewEdit: (request) => post(`${revisionsPath}/preview`, request),
    saveEdit: (request) => post(revisionsPath, request),
    listRevisions: () => get(revisionsPath),
    restoreRevision: (revisionNumber) => post(`${revisionsPath}/${revisionNumber}/restore`),
    getTrackRequest(audioSource) {
      const trackId = getTrackId(audioSource)
      if (trackId === null || source.kind === 'shared') return null
      return {
        path: `${scorePath}/${getAudioPath(audioSource)}`,
        fileName: `${source.transcriptionId}/${trackId}.mp3`,
      }
    },
  }
}
