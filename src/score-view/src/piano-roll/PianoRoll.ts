import { colors } from '@scorelark/client-core'
import {
  buildRollLayout,
  getNoteRectangle,
  ROLL_KEYBOARD_WIDTH,
  ROLL_RULER_HEIGHT,
  selectCursorTick,
  selectLoop,
  selectNotes,
  selectScore,
  selectSilentChannelIds,
  translateScoreText,
  type NoteOffset,
  type RollLayout,
  type RollPoint,
  type RollRectangle,
  type ScoreSession,
  type ScoreState,
} from '@scorelark/client-core/score'
import { createDiv, createScroller, getEventPoint, setPixelStyle } from '../dom'
import { paintRoll } from './paintRoll'
import { listenForPointer } from './pointerInput'

/** The cursor turns the page between these fractions of the viewport's width. */
const PAGE_START = 0.1
const PAGE_END = 0.95

/** The browser's piano roll: a canvas that stays in place while its container scrolls. */
export class PianoRoll {
  private readonly scroller: HTMLElement
  private readonly content: HTMLElement
  private readonly canvas = document.createElement('canvas')
  private readonly darkScheme = matchMedia('(prefers-color-scheme: dark)')
  private readonly resizeObserver = new ResizeObserver(() => this.resize())
  private readonly unsubscribe: () => void
  private layout: RollLayout
  private dragOffset: Required<NoteOffset> | null = null
  private animationFrame = 0

  constructor(
    container: HTMLElement,
    private readonly session: ScoreSession
  ) {
    this.scroller = createScroller('score-roll', container, translateScoreText('views.pianoRoll'))
    this.content = createDiv('score-roll-content', this.scroller)
    this.content.append(this.canvas)
    this.layout = this.buildLayout()
    this.resize()
    this.revealSelection()
    this.followCursor()

    this.resizeObserver.observe(this.scroller)
    this.scroller.onscroll = this.darkScheme.onchange = () => this.schedulePaint()
    this.unsubscribe = session.store.subscribe((state, previous) => this.update(state, previous))
    listenForPointer(this.canvas, session, {
      getLayout: () => this.layout,
      getPoint: (event) => this.getPoint(event),
      setDragOffset: (offset) => {
        this.dragOffset = offset
        this.schedulePaint()
      },
    })
  }

  dispose(): void {
    cancelAnimationFrame(this.animationFrame)
    this.unsubscribe()
    this.resizeObserver.disconnect()
    this.darkScheme.onchange = null
    this.scroller.remove()
  }

  private update(state: ScoreState, previous: ScoreState) {
    const hasChanged = (key: keyof ScoreState) => state[key] !== previous[key]
    if (hasChanged('editor') || hasChanged('hiddenPartIds') || hasChanged('rollZoom')) {
      this.updateLayout()
    }
    if (hasChanged('status')) this.followCursor()
    if (hasChanged('selectedNoteIds')) this.revealSelection()
    this.schedulePaint()
  }

  private resize() {
    const { clientWidth: width, clientHeight: height } = this.scroller
    this.canvas.width = width * devicePixelRatio
    this.canvas.height = height * devicePixelRatio
    setPixelStyle(this.canvas, { width, height })
    this.updateLayout()
    this.paint()
  }

  private buildLayout(): RollLayout {
    const state = this.session.store.getState()
    const { height } = this.getViewport()
    return buildRollLayout(selectScore(state), state.hiddenPartIds, state.rollZoom, height)
  }

  private updateLayout() {
    const leftTick = this.scroller.scrollLeft / this.layout.tickWidth
    this.layout = this.buildLayout()
    setPixelStyle(this.content, {
      width: ROLL_KEYBOARD_WIDTH + this.layout.width,
      height: ROLL_RULER_HEIGHT + Math.round(this.layout.height),
    })
    this.scroller.scrollLeft = Math.round(leftTick * this.layout.tickWidth)
  }

  private getViewport(): RollRectangle {
    const { scrollLeft, scrollTop, clientWidth, clientHeight } = this.scroller
    return {
      x: scrollLeft,
      y: scrollTop,
      width: clientWidth - ROLL_KEYBOARD_WIDTH,
      height: clientHeight - ROLL_RULER_HEIGHT,
    }
  }

  private getPoint(event: MouseEvent): RollPoint {
    const { x, y } = getEventPoint(event, this.content)
    // A press on the ruler seeks, whatever note has scrolled beneath it.
    const isOnRuler = y - this.scroller.scrollTop < ROLL_RULER_HEIGHT
    return { x: x - ROLL_KEYBOARD_WIDTH, y: (isOnRuler ? 0 : y) - ROLL_RULER_HEIGHT }
  }

  private followCursor() {
    const state = this.session.store.getState()
    const viewport = this.getViewport()
    const cursorX = selectCursorTick(state) * this.layout.tickWidth
    const fraction = (cursorX - viewport.x) / viewport.width
    if (fraction < 0 || fraction > (state.status.state === 'playing' ? PAGE_END : 1)) {
      this.scroller.scrollLeft = cursorX - PAGE_START * viewport.width
    }
  }

  private revealSelection() {
    const note = selectNotes(this.session.store.getState()).at(-1)
    if (!note || !this.layout.parts.has(note.partId)) return
    const viewport = this.getViewport()
    const { x, y, width, height } = getNoteRectangle(this.layout, note)
    if (x + width < viewport.x || x > viewport.x + viewport.width) {
      this.scroller.scrollLeft = x - viewport.width / 2
    }
    if (y + height < viewport.y || y > viewport.y + viewport.height) {
      this.scroller.scrollTop = y - viewport.height / 2
    }
  }

  private schedulePaint() {
    cancelAnimationFrame(this.animationFrame)
    this.animationFrame = requestAnimationFrame(() => this.paint())
  }

  private paint() {
    const state = this.session.store.getState()
    const isPlaying = state.status.state === 'playing'
    paintRoll(this.canvas, {
      layout: this.layout,
      viewport: this.getViewport(),
      colors: this.darkScheme.matches ? colors.dark : colors.light,
      cursorTick: selectCursorTick(state),
      isPlaying,
      loop: selectLoop(state),
      selectedNoteIds: state.selectedNoteIds,
      silentChannelIds: selectSilentChannelIds(state),
      showsUncertain: state.showsUncertain,
      dragOffset: this.dragOffset,
    })
    if (isPlaying) this.schedulePaint()
  }
}
