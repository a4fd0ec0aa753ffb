import {
  containsMeasure,
  convertPositionToTick,
  estimatePositionSec,
  findMeasureAtTick,
  moveLoopEdge,
  type Chunk,
  type MeasureRange,
  type NotationLayout,
  type ScoreMarks,
  type PlayerStatus,
  type ScoreViewEvent,
  type Timeline,
} from '@scorelark/client-core/score'
import { Cursor } from './Cursor'
import { listenForLoopDrags, listenForPinches, listenForPresses } from './gestures'
import { drawOverlays, type Overlays } from './overlays'
import { Renderer } from './Renderer'
import { SystemList, type System } from './SystemList'

const REVEAL_MARGIN_PX = 32

/** The notation and TAB views: the rendered systems with their cursor, overlays and gestures. */
export class NotationView {
  private readonly list: SystemList
  private readonly renderer: Renderer
  private readonly cursor: Cursor
  private readonly resizeObserver = new ResizeObserver(() => this.applyLayout())
  private timeline: Timeline | null = null
  private layout: NotationLayout | null = null
  private overlays: Overlays = {
    selectedNoteIds: new Set(),
    uncertainNoteIds: new Set(),
    loop: null,
  }
  private status: PlayerStatus | null = null
  private unrevealedNoteId: string | null = null
  private animationFrame = 0

  constructor(container: HTMLElement, label: string, emit: (event: ScoreViewEvent) => void) {
    this.list = new SystemList(container, label)
    this.renderer = new Renderer(container, this.list, emit, (system) => this.decorate(system))
    this.cursor = new Cursor(this.list)
    this.resizeObserver.observe(this.list.scroller)
    listenForPresses(this.list, (press) => emit({ type: 'pressed', press }))
    listenForPinches(this.list, (scale) => emit({ type: 'pinched', scale }))
    listenForLoopDrags(this.list, {
      onMove: (edge, measureIndex) => {
        const { loop } = this.overlays
        if (loop && loop[edge] !== measureIndex)
          this.setLoop(moveLoopEdge(loop, edge, measureIndex))
      },
      onEnd: () => this.overlays.loop && emit({ type: 'loopDragged', loop: this.overlays.loop }),
    })
  }

  setScore(version: number, timeline: Timeline, layout: NotationLayout | null): void {
    this.timeline = timeline
    this.renderer.chunks.reset(version)
    this.setLayout(layout)
  }

  setLayout(layout: NotationLayout | null): void {
    const wasHidden = this.layout === null
    this.layout = layout
    this.applyLayout()
    if (wasHidden) this.followCursor(false)
  }

  prerenderLayout(layout: NotationLayout): void {
    if (!this.timeline) return
    this.renderer.schedulePrerender(this.timeline, layout, this.chooseAnchorIndex(this.timeline))
  }

  addChunks(version: number, chunks: Chunk[]): void {
    this.renderer.chunks.add(version, chunks)
    this.renderer.scheduleUpdate()
  }

  setMarks({ selectedNoteIds, uncertainNoteIds, showsCursor }: ScoreMarks): void {
    this.cursor.setVisible(showsCursor)
    this.setOverlays({
      selectedNoteIds: new Set(selectedNoteIds),
      uncertainNoteIds: new Set(uncertainNoteIds),
    })
  }

  setLoop(loop: MeasureRange | null): void {
    this.setOverlays({ loop })
  }

  setStatus(status: PlayerStatus): void {
    const isContinuing = this.status?.state === 'playing'
    this.status = status
    this.followCursor(isContinuing)
  }

  revealNote(noteId: string, tick: number): void {
    if (!this.timeline || !this.layout) return
    const system = this.list.findByMeasure(findMeasureAtTick(this.timeline, tick).index)
    this.unrevealedNoteId = noteId
    if (system?.engraving) this.scrollToUnrevealedNote(system)
    else if (system) this.list.scroller.scrollTop = system.topPx
  }

  dispose(): void {
    this.setLayout(null)
    this.resizeObserver.disconnect()
  }

  private applyLayout() {
    const { list, timeline, layout } = this
    if (!timeline || !layout || list.scroller.clientWidth === 0) return this.renderer.stop()
    const anchorIndex = this.chooseAnchorIndex(timeline)
    const isRebroken = this.renderer.start(timeline, layout)
    if (isRebroken) list.scroller.scrollTop = list.findByMeasure(anchorIndex)?.topPx ?? 0
    this.cursor.draw(timeline, this.getCursorTick(timeline))
  }

  /** Returns the measure that stays in view when the systems are broken anew. */
  private chooseAnchorIndex(timeline: Timeline): number {
    const cursorMeasureIndex = findMeasureAtTick(timeline, this.getCursorTick(timeline)).index
    const systems = this.list.listNearViewport(0)
    const isCursorHidden =
      systems.length > 0 && !systems.some((system) => containsMeasure(system, cursorMeasureIndex))
    return isCursorHidden ? systems[0].firstMeasureIndex : cursorMeasureIndex
  }

  private getCursorTick(timeline: Timeline): number {
    return convertPositionToTick(timeline, this.status ? estimatePositionSec(this.status) : 0)
  }

  private followCursor(isContinuing: boolean) {
    cancelAnimationFrame(this.animationFrame)
    if (!this.timeline || !this.layout) return
    this.cursor.follow(this.timeline, this.getCursorTick(this.timeline), isContinuing)
    if (this.status?.state === 'playing') {
      this.animationFrame = requestAnimationFrame(() => this.followCursor(true))
    }
  }

  private setOverlays(changes: Partial<Overlays>) {
    this.overlays = { ...this.overlays, ...changes }
    this.list.systems.forEach((system) => drawOverlays(system, this.overlays))
  }

  private decorate(system: System) {
    drawOverlays(system, this.overlays)
    this.scrollToUnrevealedNote(system)
    if (this.timeline) this.cursor.draw(this.timeline, this.getCursorTick(this.timeline))
  }

  private scrollToUnrevealedNote(system: System) {
    const noteheads = system.engraving?.measures.flatMap((measure) => measure.noteheads)
    const notehead = noteheads?.find(({ noteId }) => noteId === this.unrevealedNoteId)
    if (!notehead) return
    this.unrevealedNoteId = null
    const { scroller } = this.list
    const offsetPx = system.topPx + notehead.y - scroller.scrollTop - scroller.clientHeight / 2
    if (Math.abs(offsetPx) > scroller.clientHeight / 2 - REVEAL_MARGIN_PX) {
      scroller.scrollTop += offsetPx
    }
  }
}
