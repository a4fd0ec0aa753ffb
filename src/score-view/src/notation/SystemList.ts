import { findFloorIndex, type MeasureRange } from '@scorelark/client-core/score'
import { createDiv, createScroller, setPixelStyle } from '../dom'
import type { Engraving } from './Engraver'
import { findHit, type Hit, type Point } from './geometry'

export interface System extends MeasureRange {
  element: HTMLElement
  topPx: number
  heightPx: number
  engraving: Engraving | null
  /** False while `engraving` is missing or shows an earlier version of the score. */
  isCurrent: boolean
}

/** The scrolling column of systems. One that is not drawn keeps its place with an estimated height. */
export class SystemList {
  readonly scroller: HTMLElement
  readonly page: HTMLElement
  systems: System[] = []
  private readonly column: HTMLElement

  constructor(container: HTMLElement, label: string) {
    this.scroller = createScroller('score-scroller', container, label)
    this.page = createDiv('score-page', this.scroller)
    this.column = createDiv('score-systems', this.page)
  }

  reset(ranges: MeasureRange[], widthPx: number, heightPx: number): void {
    this.systems = ranges.map((range, index) => {
      const element = createDiv('score-system')
      setPixelStyle(element, { height: heightPx })
      const topPx = index * heightPx
      return { ...range, element, topPx, heightPx, engraving: null, isCurrent: false }
    })
    setPixelStyle(this.page, { width: widthPx })
    this.column.replaceChildren(...this.systems.map((system) => system.element))
  }

  findByMeasure(measureIndex: number): System | undefined {
    const index = findFloorIndex(this.systems, measureIndex, (system) => system.firstMeasureIndex)
    return this.systems[index]
  }

  /** Returns what is drawn at `point`, which is relative to the page. */
  findHit({ x, y }: Point): Hit | undefined {
    const system = this.systems.at(this.findIndexAt(y))
    if (!system?.engraving) return undefined
    return findHit(system.engraving.measures, { x, y: y - system.topPx })
  }

  /** Returns the systems in the viewport, extended by `screenCount` of its heights both ways. */
  listNearViewport(screenCount: number): System[] {
    const { scrollTop, clientHeight } = this.scroller
    const marginPx = screenCount * clientHeight
    return this.systems.slice(
      this.findIndexAt(scrollTop - marginPx + 1),
      this.findIndexAt(scrollTop + clientHeight + marginPx - 1) + 1
    )
  }

  show(system: System, engraving: Engraving): void {
    system.isCurrent = true
    if (system.engraving === engraving) return
    const { scrollTop } = this.scroller
    const growthPx = engraving.heightPx - system.heightPx
    const isAboveViewport = system.topPx + system.heightPx / 2 < scrollTop
    system.engraving = engraving
    system.heightPx = engraving.heightPx
    system.element.replaceChildren(engraving.element)
    setPixelStyle(system.element, { height: engraving.heightPx })
    for (const laterSystem of this.systems.slice(this.systems.indexOf(system) + 1)) {
      laterSystem.topPx += growthPx
    }
    // WebKit has no scroll anchoring.
    if (isAboveViewport && growthPx !== 0) this.scroller.scrollTop = scrollTop + growthPx
  }

  clearExcept(keptSystems: System[]): void {
    for (const system of this.systems) {
      if (!system.engraving || keptSystems.includes(system)) continue
      system.engraving = null
      system.isCurrent = false
      system.element.replaceChildren()
    }
  }

  private findIndexAt(y: number): number {
    return findFloorIndex(this.systems, y, (system) => system.topPx)
  }
}
