import { createStore, type StoreApi } from 'zustand'
import { DURATION_TICKS } from '../editor/noteChoices'
import { createEditorState, type EditorState } from '../editor/reducer'
import { listVisibleParts } from '../parts'
import { createLoop, getLoopLength } from '../player/loop'
import { listSilentChannelIds, type Mix } from '../player/mix'
import { estimatePositionSec, type PlayerStatus } from '../protocol'
import { convertPositionToTick } from '../timeline'
import type { AudioSource, Instrument, MeasureRange, Note, Part, Revision, Score } from '../types'
import { listNotesById, listUncertainNotes } from '../viewer/selection'

export type ScoreView = 'notation' | 'tab' | 'pianoRoll'

export interface Notice {
  tone: 'info' | 'warning' | 'danger'
  message: string
}

export interface ScoreState {
  isLoaded: boolean
  instruments: Instrument[]
  /** Holds the saved revision and the one on screen, which are the same until an edit. */
  editor: EditorState
  isEditing: boolean
  /** True while a save or a correction waits for the server; note edits are refused meanwhile. */
  isBusy: boolean
  notice: Notice | null
  stepTicks: number

  view: ScoreView
  showsCursor: boolean
  notationZoom: number
  rollZoom: number
  hiddenPartIds: string[]
  notationStatus: 'pending' | 'drawing' | 'rendered' | 'failed'

  selectedNoteIds: string[]
  isMultiSelecting: boolean
  showsUncertain: boolean
  /** The staff that was last pressed, which receives a new note. */
  activeStaff: Pick<Note, 'partId' | 'staff'> | null

  status: PlayerStatus
  playerError: string | null
  mix: Mix
  speedPercent: number
  loop: MeasureRange | null
  hasMetronome: boolean
  hasCountIn: boolean
  audioSource: AudioSource
  /** The source that is downloading, while `audioSource` goes on playing. */
  pendingAudioSource: AudioSource | null
}

export type ScoreStore = StoreApi<ScoreState>

/** Stands in until the score is loaded, so that the score view can start up in the meantime. */
export const EMPTY_REVISION: Revision = {
  schemaVersion: 1,
  number: 0,
  mode: 'single',
  durationSec: 0,
  startTick: 0,
  endTick: 0,
  tempoBpm: 0,
  timeSignature: '',
  keySignature: '',
  grid: 'auto',
  isSwing: false,
  showsChords: false,
  composer: '',
  beats: [],
  beatTimesSec: [],
  downbeatTimesSec: [],
  measures: [],
  meterChanges: [],
  keyChanges: [],
  parts: [],
  notes: [],
  chords: [],
  pedalMarks: [],
}

export function createScoreStore(): ScoreStore {
  return createStore<ScoreState>(() => ({
    isLoaded: false,
    instruments: [],
    editor: createEditorState(EMPTY_REVISION),
    isEditing: false,
    isBusy: false,
    notice: null,
    stepTicks: DURATION_TICKS.sixteenth,
    view: 'notation',
    showsCursor: true,
    notationZoom: 1,
    rollZoom: 1,
    hiddenPartIds: [],
    notationStatus: 'pending',
    selectedNoteIds: [],
    isMultiSelecting: false,
    showsUncertain: false,
    activeStaff: null,
    status: { state: 'paused', positionSec: 0, timestampMs: 0, rate: 1, limitSec: 0 },
    playerError: null,
    mix: { mutedChannelIds: [], soloedChannelIds: [] },
    speedPercent: 100,
    loop: null,
    hasMetronome: false,
    hasCountIn: false,
    audioSource: { kind: 'transcription' },
    pendingAudioSource: null,
  }))
}

export function selectRevision(state: ScoreState): Revision {
  return state.editor.present.revision
}

export function selectScore(state: ScoreState): Score {
  return { revision: selectRevision(state), instruments: state.instruments }
}

export function selectNotes(state: ScoreState): Note[] {
  return listNotesById(selectRevision(state), state.selectedNoteIds)
}

export function selectShownParts(state: ScoreState): Part[] {
  return listVisibleParts(selectRevision(state), state.hiddenPartIds, state.view === 'tab')
}

export function selectUncertainNotes(state: ScoreState): Note[] {
  const partIds = selectShownParts(state).map((part) => part.id)
  return listUncertainNotes(selectRevision(state)).filter((note) => partIds.includes(note.partId))
}

export function selectSilentChannelIds(state: ScoreState): string[] {
  return listSilentChannelIds(selectScore(state), state.mix)
}

export function selectIsDirty(state: ScoreState): boolean {
  return state.editor.present.operations.length > 0
}

/** Returns the loop within the current measures, whose count a correction may have changed. */
export function selectLoop(state: ScoreState): MeasureRange | null {
  const { loop } = state
  const measureCount = selectRevision(state).measures.length
  return loop && createLoop(loop.firstMeasureIndex, getLoopLength(loop), measureCount)
}

export function selectCursorTick(state: ScoreState): number {
  return convertPositionToTick(selectRevision(state), estimatePositionSec(state.status))
}
