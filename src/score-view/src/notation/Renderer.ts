import {
  containsMeasure,
  type MeasureRange,
  type NotationLayout,
  type ScoreViewEvent,
  type Timeline,
} from '@scorelark/client-core/score'
import { setPixelStyle } from '../dom'
import { ChunkStore } from './ChunkStore'
import { Engraver } from './Engraver'
import { choosePageFormat, fitPageFormat, getSystemWidth, type PageFormat } from './pageFormat'
import { breakIntoSystems, canKeepSystems, getMinimumWidth } from './systemBreaks'
import type { System, SystemList } from './SystemList'
import { buildSystemXml } from './systemXml'

/** The height of a staff with the gap below it, in staff spaces. */
const ESTIMATED_STAFF_HEIGHT = 12
const PRERENDERED_SCREEN_COUNT = 1.5
const KEPT_SCREEN_COUNT = 3

interface FormattedScore {
  timeline: Timeline
  layout: NotationLayout
  format: PageFormat
}

function joinRanges(systems: System[]): MeasureRange {
  return {
    firstMeasureIndex: systems[0].firstMeasureIndex,
    lastMeasureIndex: systems[systems.length - 1].lastMeasureIndex,
  }
}

/** Breaks the score into systems, and draws those near the viewport, one per task. */
export class Renderer {
  readonly chunks: ChunkStore
  private readonly engraver: Engraver
  private score: FormattedScore | null = null
  private prerender: { score: FormattedScore; range: MeasureRange } | null = null
  private formatKey = ''
  private isBusy = true
  private isViewportRendered = false
  private timer: number | undefined

  constructor(
    container: HTMLElement,
    private readonly list: SystemList,
    private readonly emit: (event: ScoreViewEvent) => void,
    private readonly onSystemShown: (system: System) => void
  ) {
    this.chunks = new ChunkStore(emit)
    this.engraver = new Engraver(container)
    list.scroller.addEventListener('scroll', () => this.scheduleUpdate(), { passive: true })
    // The warm-up waits for one task, so that the client hears `ready` and requests the score first.
    setTimeout(() => void this.runExclusively(() => this.engraver.warmUp()))
  }

  /** Starts drawing `layout`, and returns whether the systems were broken anew. */
  start(timeline: Timeline, layout: NotationLayout): boolean {
    const format = choosePageFormat(layout, this.list.scroller.clientWidth)
    const formatKey = JSON.stringify(format)
    const systemWidth = getSystemWidth(format, timeline)
    const keepsSystems =
      formatKey === this.formatKey &&
      canKeepSystems(this.list.systems, layout.measureWidths, systemWidth)
    if (keepsSystems) {
      this.list.systems.forEach((system) => (system.isCurrent = false))
    } else {
      const heightPx = Math.round(layout.staffCount * ESTIMATED_STAFF_HEIGHT * format.staffSpacePx)
      setPixelStyle(this.list.page, { '--staff-space': format.staffSpacePx })
      this.list.reset(breakIntoSystems(layout.measureWidths, systemWidth), format.widthPx, heightPx)
    }
    this.score = { timeline, layout, format }
    this.prerender = null
    this.formatKey = formatKey
    this.setViewportRendered(false)
    this.scheduleUpdate()
    return !keepsSystems
  }

  stop(): void {
    this.score = null
  }

  /** Puts the system of `layout` that contains `measureIndex` into the engraver's cache, when idle. */
  schedulePrerender(timeline: Timeline, layout: NotationLayout, measureIndex: number): void {
    const format = choosePageFormat(layout, this.list.scroller.clientWidth)
    const ranges = breakIntoSystems(layout.measureWidths, getSystemWidth(format, timeline))
    const range = ranges.find((candidate) => containsMeasure(candidate, measureIndex))
    this.prerender = range ? { score: { timeline, layout, format }, range } : null
    this.scheduleUpdate()
  }

  scheduleUpdate(): void {
    this.timer ??= window.setTimeout(() => {
      this.timer = undefined
      if (!this.isBusy && this.score) this.update()
    })
  }

  private update() {
    const visibleSystems = this.list.listNearViewport(0)
    const keptSystems = this.list.listNearViewport(KEPT_SCREEN_COUNT)
    this.setViewportRendered(visibleSystems.every((system) => system.isCurrent))
    const neededSystems = this.isViewportRendered
      ? this.list.listNearViewport(PRERENDERED_SCREEN_COUNT)
      : visibleSystems
    this.list.clearExcept(keptSystems)
    this.chunks.releaseOutside(joinRanges(keptSystems))
    this.chunks.request(joinRanges(neededSystems))

    const candidates = neededSystems.filter(
      (system) => !system.isCurrent && this.chunks.has(system)
    )
    const system = candidates.find(({ topPx }) => topPx >= visibleSystems[0].topPx)
    const nextSystem = system ?? candidates.at(-1)
    if (nextSystem) void this.runExclusively(() => this.renderSystem(nextSystem))
    else this.runPrerender()
  }

  private async renderSystem(system: System) {
    const { score } = this
    if (!score) return
    const engraving = await this.engraveSystem(score, system)
    if (score !== this.score) return
    this.list.show(system, engraving)
    this.onSystemShown(system)
    // The browser paints this system before the next one blocks the main thread.
    await new Promise(requestAnimationFrame)
  }

  private runPrerender() {
    if (!this.prerender || !this.chunks.has(this.prerender.range)) return
    const { score, range } = this.prerender
    this.prerender = null
    // A failure is reported only if that layout is shown.
    void this.runExclusively(() => this.engraveSystem(score, range).catch(() => undefined))
  }

  private async engraveSystem({ timeline, layout, format }: FormattedScore, range: MeasureRange) {
    const xml = buildSystemXml(this.chunks, timeline, layout, range)
    const measures = timeline.measures.slice(range.firstMeasureIndex, range.lastMeasureIndex + 1)
    const minimumWidth = getMinimumWidth(layout.measureWidths, range)
    return this.engraver.engrave(xml, measures, fitPageFormat(format, timeline, minimumWidth))
  }

  private async runExclusively(task: () => Promise<unknown>) {
    this.isBusy = true
    try {
      await task()
    } catch (error) {
      this.stop()
      this.emit({ type: 'renderFailed', message: String(error) })
    }
    this.isBusy = false
    this.scheduleUpdate()
  }

  private setViewportRendered(isRendered: boolean) {
    if (isRendered && !this.isViewportRendered) this.emit({ type: 'rendered' })
    this.isViewportRendered = isRendered
    this.list.scroller.ariaBusy = String(!isRendered)
  }
}
