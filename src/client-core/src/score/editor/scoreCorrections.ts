import type { ChoiceSpec } from '../choice'
import { formatKey, MAX_KEY_FIFTHS, SEMITONES_PER_OCTAVE } from '../pitches'
import { listRange } from '../numbers'
import { t } from '../text'
import type { Operation, Revision } from '../types'

export type Correction = ChoiceSpec<Operation>

const TIME_SIGNATURES = '2/4 3/4 4/4 5/4 6/4 7/4 2/2 3/2 3/8 5/8 6/8 7/8 9/8 12/8'.split(' ')
const BEAT_OFFSETS = [-2, -1, -0.5, 0.5, 1, 2]
const GRIDS = ['auto', 'quarter', 'eighth', 'triplet', 'sixteenth'] as const
const KEY_MODES = ['major', 'minor'] as const

function buildTimeSignatureCorrection(revision: Revision): Correction {
  return {
    id: 'timeSignature',
    title: t('corrections.timeSignature'),
    valueLabel: revision.timeSignature,
    options: TIME_SIGNATURES.map((timeSignature) => ({
      label: timeSignature,
      // Choosing the opening meter of a score that has several removes the changes.
      isSelected: timeSignature === revision.timeSignature && revision.meterChanges.length === 1,
      value: { type: 'setTimeSignature', timeSignature },
    })),
  }
}

function buildDownbeatCorrection(): Correction {
  return {
    id: 'downbeat',
    title: t('corrections.downbeat'),
    hint: t('corrections.downbeatHint'),
    options: BEAT_OFFSETS.map((beatOffset) => ({
      label: t(beatOffset < 0 ? 'corrections.downbeatEarlier' : 'corrections.downbeatLater', {
        count: Math.abs(beatOffset),
      }),
      value: { type: 'moveDownbeat', beatOffset },
    })),
  }
}

function buildTempoCorrection({ tempoBpm }: Revision): Correction {
  return {
    id: 'tempo',
    title: t('corrections.tempo'),
    hint: t('corrections.tempoHint'),
    valueLabel: t('transport.tempoValue', { value: tempoBpm }),
    options: [
      {
        label: t('corrections.half', { tempoBpm: Math.round(tempoBpm / 2) }),
        value: { type: 'scaleTempo', scale: 'half' },
      },
      {
        label: t('corrections.double', { tempoBpm: 2 * tempoBpm }),
        value: { type: 'scaleTempo', scale: 'double' },
      },
    ],
  }
}

function buildKeyCorrection({ keyChanges }: Revision): Correction {
  const valueLabel = formatKey(keyChanges[0].key)
  const keys = KEY_MODES.flatMap((mode) =>
    listRange(-MAX_KEY_FIFTHS, MAX_KEY_FIFTHS).map((fifths) => ({ fifths, mode }))
  )
  return {
    id: 'key',
    title: t('corrections.key'),
    hint: t('corrections.keyHint'),
    valueLabel,
    options: keys.map((key) => ({
      label: formatKey(key),
      group: t(`keyModes.${key.mode}`),
      isSelected: formatKey(key) === valueLabel && keyChanges.length === 1,
      value: { type: 'setKey', key },
    })),
  }
}

function buildTransposeCorrection(): Correction {
  const distances = listRange(1, SEMITONES_PER_OCTAVE)
  return {
    id: 'transpose',
    title: t('corrections.transpose'),
    hint: t('corrections.transposeHint'),
    options: [...distances, ...distances.map((distance) => -distance)].map((semitones) => ({
      label: semitones > 0 ? `+${semitones}` : `−${-semitones}`,
      group: t(semitones > 0 ? 'corrections.up' : 'corrections.down'),
      value: { type: 'transpose', semitones },
    })),
  }
}

function buildGridCorrection(revision: Revision): Correction {
  return {
    id: 'grid',
    title: t('corrections.grid'),
    hint: t('corrections.gridHint'),
    options: GRIDS.map((grid) => ({
      label: grid === 'auto' ? t('corrections.automatic') : t(`durations.${grid}`),
      isSelected: grid === revision.grid,
      value: { type: 'setGrid', grid },
    })),
  }
}

function buildSwingCorrection(revision: Revision): Correction {
  return {
    id: 'swing',
    title: t('corrections.feel'),
    options: [false, true].map((isSwing) => ({
      label: t(isSwing ? 'corrections.swing' : 'corrections.straight'),
      isSelected: isSwing === revision.isSwing,
      value: { type: 'setSwing', isSwing },
    })),
  }
}

function buildChordCorrection(revision: Revision): Correction {
  return {
    id: 'chords',
    title: t('corrections.chords'),
    options: [true, false].map((showsChords) => ({
      label: t(showsChords ? 'corrections.shown' : 'corrections.hidden'),
      isSelected: showsChords === revision.showsChords,
      value: { type: 'setChordVisibility', showsChords },
    })),
  }
}

export function listScoreCorrections(revision: Revision): Correction[] {
  return [
    buildTimeSignatureCorrection(revision),
    buildDownbeatCorrection(),
    buildTempoCorrection(revision),
    buildKeyCorrection(revision),
    buildTransposeCorrection(),
    buildGridCorrection(revision),
    buildSwingCorrection(revision),
    buildChordCorrection(revision),
  ]
}
