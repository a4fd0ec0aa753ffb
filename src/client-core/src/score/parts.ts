import { familyColors } from '../theme/tokens'
import { SEMITONES_PER_OCTAVE } from './pitches'
import type { Patch } from './protocol'
import type { Ensemble, Instrument, Part, Revision } from './types'

export function getPart(score: Ensemble, partId: string): Part {
  const part = score.revision.parts.find(({ id }) => id === partId)
  if (!part) throw new Error(`partId=${partId} is not in the revision`)
  return part
}

export function getInstrument(score: Ensemble, part: Part): Instrument {
  const instrument = score.instruments.find(({ code }) => code === part.instrument)
  if (!instrument) throw new Error(`instrument=${part.instrument} is not in the catalogue`)
  return instrument
}

export function isDrumPart(score: Ensemble, part: Part): boolean {
  return getInstrument(score, part).family === 'drums'
}

/** Whether the written notes have other names than the sounding ones, as for a B-flat trumpet. */
export function isTransposingPart(score: Ensemble, part: Part): boolean {
  return getInstrument(score, part).transpositionSemitones % SEMITONES_PER_OCTAVE !== 0
}

export function getPartColor(score: Ensemble, part: Part): string {
  return familyColors[getInstrument(score, part).family]
}

export function getPatch(score: Ensemble, part: Part): Patch {
  return { midiProgram: getInstrument(score, part).midiProgram, isDrums: isDrumPart(score, part) }
}

/** Returns the parts of a view that are not hidden, or all of them if that would leave none. */
export function listVisibleParts(
  revision: Pick<Revision, 'parts'>,
  hiddenPartIds: string[],
  isTabView = false
): Part[] {
  const tabParts = revision.parts.filter((part) => part.hasTab)
  const parts = isTabView && tabParts.length > 0 ? tabParts : revision.parts
  const visibleParts = parts.filter((part) => !hiddenPartIds.includes(part.id))
  return visibleParts.length > 0 ? visibleParts : parts
}
