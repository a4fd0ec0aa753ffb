import { clamp, findMeasureAtTick, type Timeline } from '@scorelark/client-core/score'
import { createDiv, setPixelStyle } from '../dom'
import { getCursorX, type MeasureBox } from './geometry'
import { OVERHANG_PX } from './overlays'
import type { System, SystemList } from './SystemList'

/** How long the page stays where the user scrolled it before it follows the cursor again. */
const FOLLOW_DELAY_MS = 2500

/** The playback cursor, with the tint of its measure and the scrolling that keeps it in view. */
export class Cursor {
  private readonly line: HTMLElement
  private readonly tint: HTMLElement
  private system: System | undefined
  private box: MeasureBox | undefined
  private userScrollTimeMs = -Infinity

  constructor(private readonly list: SystemList) {
    this.tint = createDiv('score-current-measure')
    this.line = createDiv('score-cursor')
    list.page.prepend(this.tint, this.line)
    for (const type of ['wheel', 'touchmove']) {
      const recordUserScroll = () => (this.userScrollTimeMs = performance.now())
      list.scroller.addEventListener(type, recordUserScroll, { passive: true })
    }
  }

  setVisible(isVisible: boolean): void {
    this.line.hidden = this.tint.hidden = !isVisible
  }

  /** Moves to `tick` and keeps it in view. `isContinuing` is false for a seek or a start. */
  follow(timeline: Timeline, tick: number, isContinuing: boolean): void {
    const previousSystem = this.system
    this.draw(timeline, tick)
    if (!this.system) return
    const isUserScrolling = performance.now() - this.userScrollTimeMs < FOLLOW_DELAY_MS
    const needsScroll = isContinuing
      ? this.system !== previousSystem && !isUserScrolling
      : !this.list.listNearViewport(0).includes(this.system)
    if (needsScroll) this.scrollToSystem(this.system, previousSystem)
  }

  draw(timeline: Timeline, tick: number): void {
    const { index } = findMeasureAtTick(timeline, tick)
    this.system = this.list.findByMeasure(index)
    const box = this.system?.engraving?.measures.find((measure) => measure.measureIndex === index)
    if (box !== this.box) this.resize(box)
    if (!this.system || !box) return
    const top = this.system.topPx + box.top - OVERHANG_PX
    this.tint.style.transform = `translate(${box.left}px, ${top}px)`
    this.line.style.transform = `translate(${getCursorX(box, tick)}px, ${top}px)`
  }

  private resize(box: MeasureBox | undefined) {
    this.box = box
    const height = box ? box.bottom - box.top + 2 * OVERHANG_PX : 0
    setPixelStyle(this.tint, { height, width: box ? box.right - box.left : 0 })
    setPixelStyle(this.line, { height })
  }

  private scrollToSystem(system: System, previousSystem: System | undefined) {
    const { scroller } = this.list
    const { scrollTop, clientHeight } = scroller
    const offsetPx = system.topPx - scrollTop
    const isNextSystemVisible = offsetPx >= 0 && offsetPx + 2 * system.heightPx <= clientHeight
    if (isNextSystemVisible) return
    // Where a system is taller than the viewport, the same staves stay in view.
    const previousInsetPx = scrollTop - (previousSystem?.topPx ?? scrollTop)
    const insetPx = clamp(previousInsetPx, 0, system.heightPx - clientHeight)
    const isNear = Math.abs(offsetPx) < Math.max(clientHeight, 1.5 * system.heightPx)
    scroller.scrollTo({ top: system.topPx + insetPx, behavior: isNear ? 'smooth' : 'instant' })
  }
}
