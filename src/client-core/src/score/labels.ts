import { formatClock } from '../utils/format'
import { getPart, isDrumPart, isTransposingPart } from './parts'
import { formatDrum, formatKey, formatPitch } from './pitches'
import { t } from './text'
import { findMeasureAtTick, listMeasureBeats } from './timeline'
import type { Note, Revision, Score } from './types'

export function formatHand(staff: number): string {
  return t(staff === 1 ? 'mixer.rightHand' : 'mixer.leftHand')
}

export function formatSummary({ measures, timeSignature, tempoBpm }: Revision): string {
  return t('summary', { key: formatKey(measures[0].key), timeSignature, tempoBpm })
}

export function formatPosition(revision: Revision, tick: number): string {
  const measure = findMeasureAtTick(revision, tick)
  const fraction = (tick - measure.downbeatTick) / (measure.endTick - measure.downbeatTick)
  const beat = 1 + fraction * listMeasureBeats(revision, measure).length
  return t('selection.position', { measureNumber: measure.number, beat: Number(beat.toFixed(2)) })
}

function formatNotePitch(score: Score, note: Note): string {
  const part = getPart(score, note.partId)
  if (isDrumPart(score, part)) return formatDrum(note.pitchMidi)
  const pitch = formatPitch(note.pitchMidi, note.spelling)
  return isTransposingPart(score, part) ? t('selection.concertPitch', { pitch }) : pitch
}

export interface SelectionLabel {
  title: string
  detail: string
}

export function describeNotes(score: Score, notes: Note[]): SelectionLabel | null {
  if (notes.length === 0) return null
  const [note] = notes
  const position = formatPosition(score.revision, note.startTick)
  if (notes.length > 1) {
    return { title: t('selection.count', { count: notes.length }), detail: position }
  }
  const part = getPart(score, note.partId).displayName
  const time = `${formatClock(note.startSec)}.${Math.floor(10 * note.startSec) % 10}`
  return {
    title: t('selection.title', { pitch: formatNotePitch(score, note), part }),
    detail: t('selection.detail', { position, time, durationSec: note.durationSec.toFixed(2) }),
  }
}
