import { listRange } from '../numbers'
import { getChunkIndex } from '../protocol'
import type { Chunk, Revision } from '../types'
import type { ScoreApi } from './scoreApi'

const CHUNKS_PER_REQUEST = 4

function getPageIndex(chunkIndex: number): number {
  return Math.floor(chunkIndex / CHUNKS_PER_REQUEST)
}

/** Downloads the MusicXML chunks of one saved revision, each at most once. */
export class ChunkLoader {
  private readonly pages = new Map<number, Promise<Chunk[]>>()

  constructor(
    private readonly api: ScoreApi,
    private readonly revision: Revision,
    private readonly offlineChunks?: Chunk[]
  ) {}

  async loadChunks(chunkIndices: number[]): Promise<Chunk[]> {
    const pageIndices = [...new Set(chunkIndices.map(getPageIndex))]
    const pages = this.offlineChunks
      ? [this.offlineChunks]
      : await Promise.all(pageIndices.map((pageIndex) => this.loadPage(pageIndex)))
    return pages.flat().filter((chunk) => chunkIndices.includes(chunk.index))
  }

  /** Requests one page at a time, which leaves the connection to the chunks on screen. */
  async loadAllChunks(): Promise<Chunk[]> {
    const lastPageIndex = getPageIndex(getChunkIndex(this.revision.measures.length - 1))
    const chunks: Chunk[] = []
    for (const pageIndex of listRange(0, lastPageIndex)) {
      chunks.push(...(await this.loadPage(pageIndex)))
    }
    return chunks
  }

  private loadPage(pageIndex: number): Promise<Chunk[]> {
    let page = this.pages.get(pageIndex)
    if (!page) {
      const start = pageIndex * CHUNKS_PER_REQUEST
      page = this.api.getChunks(this.revision.number, { start, count: CHUNKS_PER_REQUEST })
      page.catch(() => this.pages.delete(pageIndex))
      this.pages.set(pageIndex, page)
    }
    return page
  }
}
