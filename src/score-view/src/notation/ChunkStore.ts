import {
  getChunkIndex,
  listRange,
  MEASURES_PER_CHUNK,
  type Chunk,
  type MeasureRange,
  type ScoreViewEvent,
} from '@scorelark/client-core/score'

function listChunkIndices(range: MeasureRange): number[] {
  return listRange(getChunkIndex(range.firstMeasureIndex), getChunkIndex(range.lastMeasureIndex))
}

/** Holds the MusicXML chunks near the viewport, for one version of the score. */
export class ChunkStore {
  private version = 0
  private readonly requestedIndices = new Set<number>()
  private readonly chunks = new Map<number, { musicXml: string; document?: Document }>()

  constructor(private readonly emit: (event: ScoreViewEvent) => void) {}

  reset(version: number): void {
    this.version = version
    this.requestedIndices.clear()
    this.chunks.clear()
  }

  add(version: number, chunks: Chunk[]): void {
    if (version !== this.version) return
    for (const { index, musicXml } of chunks) {
      if (this.requestedIndices.has(index)) this.chunks.set(index, { musicXml })
    }
  }

  /** Asks the client for the missing chunks of `range`. */
  request(range: MeasureRange): void {
    const chunkIndices = listChunkIndices(range).filter(
      (index) => !this.requestedIndices.has(index)
    )
    if (chunkIndices.length === 0) return
    chunkIndices.forEach((index) => this.requestedIndices.add(index))
    this.emit({ type: 'chunksNeeded', version: this.version, chunkIndices })
  }

  releaseOutside(range: MeasureRange): void {
    const keptIndices = listChunkIndices(range)
    for (const index of this.requestedIndices) {
      if (keptIndices.includes(index)) continue
      this.requestedIndices.delete(index)
      this.chunks.delete(index)
    }
  }

  has(range: MeasureRange): boolean {
    return listChunkIndices(range).every((index) => this.chunks.has(index))
  }

  /** Returns the document of the chunk that contains `measureIndex`. */
  getDocument(measureIndex: number): Document {
    const chunk = this.chunks.get(getChunkIndex(measureIndex))
    if (!chunk) throw new Error(`The chunk of measureIndex=${measureIndex} is not loaded`)
    chunk.document ??= new DOMParser().parseFromString(chunk.musicXml, 'application/xml')
    return chunk.document
  }

  getMeasure(xmlPartId: string, measureIndex: number): Element {
    const parts = [...this.getDocument(measureIndex).documentElement.children]
    const measure = parts.find((part) => part.id === xmlPartId)?.children[
      measureIndex % MEASURES_PER_CHUNK
    ]
    if (!measure) throw new Error(`xmlPartId=${xmlPartId} has no measureIndex=${measureIndex}`)
    return measure
  }
}
