import type { Colors } from '@scorelark/client-core'
import {
  getLoopInterval,
  getNoteLabel,
  getNoteRectangle,
  isNoteSilent,
  isSounding,
  isUncertain,
  KEY_COLORS,
  listGridLines,
  listNotesBetween,
  ROLL_BLACK_KEY_WIDTH,
  ROLL_KEYBOARD_WIDTH,
  ROLL_RULER_HEIGHT,
  type MeasureRange,
  type Note,
  type NoteOffset,
  type RollLayout,
  type RollRectangle,
} from '@scorelark/client-core/score'

/** Everything that one frame of the piano roll shows. */
export interface RollScene {
  layout: RollLayout
  /** The visible part of the roll, without the keyboard and the ruler. */
  viewport: RollRectangle
  colors: Colors
  cursorTick: number
  isPlaying: boolean
  loop: MeasureRange | null
  selectedNoteIds: string[]
  silentChannelIds: string[]
  showsUncertain: boolean
  dragOffset: Required<NoteOffset> | null
}

type Context = CanvasRenderingContext2D

const DIMMED_OPACITY = 0.4
const TEXT_INSET = 4

function fillRectangle(context: Context, color: string, { x, y, width, height }: RollRectangle) {
  context.fillStyle = color
  context.fillRect(x, y, width, height)
}

function paintGrid(context: Context, { layout, viewport, colors }: RollScene) {
  layout.rows.forEach((row, index) => {
    const lane = { ...viewport, y: index * layout.rowHeight, height: layout.rowHeight }
    if (row.kind !== 'whiteKey') fillRectangle(context, colors.background, lane)
    if (row.label)
      fillRectangle(context, colors.border, { ...lane, y: lane.y + lane.height - 1, height: 1 })
  })
  for (const line of listGridLines(layout, viewport.x, viewport.x + viewport.width)) {
    const color = line.measureNumber === undefined ? colors.border : colors.borderStrong
    fillRectangle(context, color, { ...viewport, x: Math.round(line.x), width: 0.5 })
  }
}

function isAudible({ isPlaying, cursorTick, silentChannelIds }: RollScene, note: Note): boolean {
  return isPlaying && isSounding(note, cursorTick) && !isNoteSilent(note, silentChannelIds)
}

function paintNote(context: Context, scene: RollScene, note: Note) {
  const { layout, colors, dragOffset } = scene
  const rectangle = getNoteRectangle(layout, note)
  const isSelected = scene.selectedNoteIds.includes(note.id)
  const isHighlighted = isAudible(scene, note)
  const isFlagged = scene.showsUncertain && isUncertain(note)
  if (isSelected && dragOffset) {
    rectangle.x += dragOffset.startTicks * layout.tickWidth
    rectangle.y -= dragOffset.semitones * layout.rowHeight
    rectangle.width = Math.max(2, rectangle.width + dragOffset.durationTicks * layout.tickWidth)
  }
  const { x, y, width, height } = rectangle
  context.beginPath()
  context.roundRect(x + 0.5, y + 0.5, width - 1, height - 1, 3)
  context.globalAlpha = isFlagged || isNoteSilent(note, scene.silentChannelIds) ? DIMMED_OPACITY : 1
  context.fillStyle = layout.parts.get(note.partId)?.color ?? colors.primary
  context.fill()
  context.globalAlpha = 1
  context.lineWidth = isSelected ? 2.5 : 1.5
  context.strokeStyle = isSelected || isHighlighted ? colors.text : colors.warning
  context.setLineDash(isSelected || isHighlighted ? [] : [3, 2])
  if (isSelected || isHighlighted || isFlagged) context.stroke()
  context.fillStyle = colors.paper
  context.fillText(getNoteLabel(layout, note) ?? '', x + TEXT_INSET, y + height / 2)
}

function paintKeyboard(context: Context, scene: RollScene, highlightedNotes: Note[]) {
  const { layout, viewport, colors } = scene
  const x = viewport.x - ROLL_KEYBOARD_WIDTH
  layout.rows.forEach((row, index) => {
    const key = {
      x,
      y: index * layout.rowHeight,
      width: ROLL_KEYBOARD_WIDTH,
      height: layout.rowHeight,
    }
    const highlightedNote = highlightedNotes.find(
      (note) => getNoteRectangle(layout, note).y === key.y
    )
    const highlightColor = highlightedNote && layout.parts.get(highlightedNote.partId)?.color
    const isBlack = row.kind === 'blackKey'
    fillRectangle(context, (!isBlack && highlightColor) || KEY_COLORS.white, {
      ...key,
      height: key.height + 1,
    })
    if (row.dividerOffset !== null) {
      const y = key.y + row.dividerOffset * key.height - 1
      fillRectangle(context, KEY_COLORS.divider, { ...key, y, height: 1 })
    }
    if (isBlack)
      fillRectangle(context, highlightColor ?? KEY_COLORS.black, {
        ...key,
        width: ROLL_BLACK_KEY_WIDTH,
      })
    context.fillStyle = highlightColor ? KEY_COLORS.white : KEY_COLORS.label
    context.textAlign = 'right'
    context.fillText(
      row.label ?? '',
      viewport.x - TEXT_INSET,
      key.y + key.height / 2,
      ROLL_KEYBOARD_WIDTH - TEXT_INSET
    )
  })
  fillRectangle(context, colors.borderStrong, { ...viewport, x: viewport.x - 1, width: 1 })
}

function paintRuler(context: Context, { layout, viewport, colors, loop }: RollScene) {
  const ruler = { ...viewport, y: viewport.y - ROLL_RULER_HEIGHT, height: ROLL_RULER_HEIGHT }
  const corner = { ...ruler, x: viewport.x - ROLL_KEYBOARD_WIDTH, width: ROLL_KEYBOARD_WIDTH }
  fillRectangle(context, colors.surface, ruler)
  if (loop) {
    const interval = getLoopInterval(layout, loop)
    fillRectangle(context, colors.infoTint, { ...ruler, ...interval })
    fillRectangle(context, colors.info, { ...interval, y: viewport.y - 3, height: 3 })
  }
  context.fillStyle = colors.textMuted
  context.textAlign = 'left'
  for (const line of listGridLines(layout, corner.x, viewport.x + viewport.width)) {
    context.fillText(`${line.measureNumber ?? ''}`, line.x + TEXT_INSET, ruler.y + ruler.height / 2)
  }
  fillRectangle(context, colors.surface, corner)
  const width = corner.width + ruler.width
  fillRectangle(context, colors.border, { x: corner.x, y: viewport.y - 1, width, height: 1 })
}

export function paintRoll(canvas: HTMLCanvasElement, scene: RollScene): void {
  const context = canvas.getContext('2d')
  if (!context) return
  const { layout, viewport, cursorTick } = scene
  context.setTransform(devicePixelRatio, 0, 0, devicePixelRatio, 0, 0)
  context.translate(ROLL_KEYBOARD_WIDTH - viewport.x, ROLL_RULER_HEIGHT - viewport.y)
  context.font = `600 10px ${getComputedStyle(canvas).fontFamily}`
  context.textBaseline = 'middle'
  context.textAlign = 'left'

  const notes = listNotesBetween(layout, viewport.x, viewport.x + viewport.width)
  const selectedNotes = notes.filter((note) => scene.selectedNoteIds.includes(note.id))
  const otherNotes = notes.filter((note) => !selectedNotes.includes(note))
  const soundingNotes = notes.filter((note) => isAudible(scene, note))
  fillRectangle(context, scene.colors.surface, viewport)
  paintGrid(context, scene)
  for (const note of [...otherNotes, ...selectedNotes]) paintNote(context, scene, note)
  const cursorX = cursorTick * layout.tickWidth
  fillRectangle(context, scene.colors.primary, { ...viewport, x: cursorX - 1, width: 2 })
  paintKeyboard(context, scene, scene.isPlaying ? soundingNotes : selectedNotes)
  paintRuler(context, scene)
}
