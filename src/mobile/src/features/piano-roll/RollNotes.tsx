import {
  getNoteLabel,
  getNoteRectangle,
  isNoteSilent,
  isSounding,
  isUncertain,
  KEY_COLORS,
  selectSilentChannelIds,
  useScoreState,
  type Note,
  type RollLayout,
  type RollRectangle,
} from '@scorelark/client-core/score'
import { memo, useState } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { fontFamilies, useTheme } from '../../theme'
import type { NoteDrag } from './useRollGesture'

/** Divides both a sixteenth and a triplet, so the highlight changes on their onsets. */
const HIGHLIGHT_STEP_TICKS = 40
const MIN_DRAGGED_WIDTH = 4
/** Hexadecimal alpha of a muted or uncertain note. */
const DIMMED_ALPHA = '66'

interface NotesProps {
  layout: RollLayout
  notes: Note[]
}

interface NoteBarProps extends RollRectangle {
  testID: string
  color: string
  label: string | null
  outline?: 'uncertain' | 'sounding'
  outlineColor: string
}

function describeBar(layout: RollLayout, note: Note) {
  const color = layout.parts.get(note.partId)?.color ?? ''
  return { ...getNoteRectangle(layout, note), color, label: getNoteLabel(layout, note) }
}

function BarLabel({ label }: { label: string | null }) {
  if (label === null) return null
  return (
    <Text allowFontScaling={false} numberOfLines={1} ellipsizeMode="clip" style={styles.label}>
      {label}
    </Text>
  )
}

/** Its props are primitives, so an edit or a scroll renders only the bars that changed. */
const NoteBar = memo(function NoteBar(props: NoteBarProps) {
  const { testID, x, y, width, height, color, label, outline, outlineColor } = props
  const frame = { left: x + 0.5, top: y + 0.5, width: width - 1, height: height - 1 }
  return (
    <View
      testID={testID}
      style={[
        styles.bar,
        outline && styles[outline],
        { ...frame, backgroundColor: color },
        outline && { borderColor: outlineColor, outlineColor },
      ]}
    >
      <BarLabel label={label} />
    </View>
  )
})

export function Notes({ layout, notes }: NotesProps) {
  const { colors } = useTheme()
  const showsUncertain = useScoreState((state) => state.showsUncertain)
  const silentChannelIds = useScoreState(selectSilentChannelIds)
  return notes.map((note) => {
    const { color, ...bar } = describeBar(layout, note)
    const isFlagged = showsUncertain && isUncertain(note)
    const isDimmed = isFlagged || isNoteSilent(note, silentChannelIds)
    return (
      <NoteBar
        key={note.id}
        testID={`note-${note.id}`}
        {...bar}
        color={isDimmed ? color + DIMMED_ALPHA : color}
        outline={isFlagged ? 'uncertain' : undefined}
        outlineColor={colors.warning}
      />
    )
  })
}

export function SoundingNotes({
  layout,
  notes,
  playheadTick,
}: NotesProps & { playheadTick: SharedValue<number> }) {
  const { colors } = useTheme()
  const isPlaying = useScoreState((state) => state.status.state === 'playing')
  const silentChannelIds = useScoreState(selectSilentChannelIds)
  const [tick, setTick] = useState(0)
  useAnimatedReaction(
    () => HIGHLIGHT_STEP_TICKS * Math.floor(playheadTick.get() / HIGHLIGHT_STEP_TICKS),
    (currentTick, previousTick) => {
      if (currentTick !== previousTick) scheduleOnRN(setTick, currentTick)
    }
  )
  return notes
    .filter((note) => isPlaying && isSounding(note, tick) && !isNoteSilent(note, silentChannelIds))
    .map((note) => (
      <NoteBar
        key={note.id}
        testID={`sounding-${note.id}`}
        {...describeBar(layout, note)}
        outline="sounding"
        outlineColor={colors.text}
      />
    ))
}

interface DragProps {
  drag: SharedValue<NoteDrag | null>
}

export function SelectedNotes({ layout, notes, drag }: NotesProps & DragProps) {
  const { colors } = useTheme()
  const selectedNoteIds = useScoreState((state) => state.selectedNoteIds)
  return notes
    .filter((note) => selectedNoteIds.includes(note.id))
    .map((note) => (
      <SelectedBar
        key={note.id}
        testID="selected-note"
        outlineColor={colors.text}
        {...describeBar(layout, note)}
        drag={drag}
      />
    ))
}

function SelectedBar(props: NoteBarProps & DragProps) {
  const { testID, x, y, width, height, color, outlineColor, label, drag } = props
  const dragStyle = useAnimatedStyle(() => {
    const { x: offsetX, y: offsetY, isResizing } = drag.get() ?? { x: 0, y: 0, isResizing: false }
    return {
      right: isResizing ? Math.min(-offsetX, width - MIN_DRAGGED_WIDTH) : 0,
      transform: [
        { translateX: isResizing ? 0 : offsetX },
        { translateY: isResizing ? 0 : offsetY },
      ],
    }
  })
  return (
    <View
      testID={testID}
      style={[styles.frame, { left: x - 1, top: y - 1, width: width + 2, height: height + 2 }]}
    >
      <Animated.View
        style={[
          styles.bar,
          StyleSheet.absoluteFill,
          styles.selected,
          { backgroundColor: color, borderColor: outlineColor },
          dragStyle,
        ]}
      >
        <BarLabel label={label} />
      </Animated.View>
    </View>
  )
}

// Hundreds of bars share these styles, so they take their colours as props and not from the theme.
const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  bar: { position: 'absolute', justifyContent: 'center', borderRadius: 3 },
  uncertain: { borderWidth: 1.5, borderStyle: 'dashed' },
  sounding: { outlineWidth: 2, outlineStyle: 'solid' },
  selected: { borderWidth: 2, borderRadius: 4 },
  label: {
    paddingLeft: 3,
    color: KEY_COLORS.white,
    fontFamily: fontFamilies.bold,
    fontSize: 9,
    lineHeight: 11,
  },
})
