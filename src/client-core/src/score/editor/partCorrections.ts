import { t as translateShared } from 'i18next'
import { listRange } from '../numbers'
import { getInstrument, isDrumPart } from '../parts'
import { t } from '../text'
import type { Part, Score } from '../types'
import type { Correction } from './scoreCorrections'

const MAX_CAPO = 12

function buildInstrumentCorrection(score: Score, part: Part): Correction {
  const instruments = score.instruments
    .filter((instrument) => instrument.family !== 'drums')
    .sort((a, b) => a.family.localeCompare(b.family))
  return {
    id: `${part.id}:instrument`,
    title: t('corrections.instrument'),
    options: instruments.map(({ code, name, family }) => ({
      label: name,
      group: translateShared(`families.${family}`),
      isSelected: code === part.instrument,
      value: { type: 'setInstrument', partId: part.id, instrument: code },
    })),
  }
}

function buildTuningCorrection(score: Score, part: Part): Correction {
  return {
    id: `${part.id}:tuning`,
    title: t('corrections.tuning'),
    valueLabel: t('corrections.customTuning'),
    options: getInstrument(score, part).tuningPresets.map(({ name, tuning }) => ({
      label: name,
      isSelected: tuning.join() === part.tuning.join(),
      value: { type: 'setTuning', partId: part.id, tuning, capo: part.capo },
    })),
  }
}

function buildCapoCorrection(part: Part): Correction {
  return {
    id: `${part.id}:capo`,
    title: t('corrections.capo'),
    options: listRange(0, MAX_CAPO).map((capo) => ({
      label: capo === 0 ? t('notes.none') : translateShared('settings.capoFret', { fret: capo }),
      isSelected: capo === part.capo,
      value: { type: 'setTuning', partId: part.id, tuning: part.tuning, capo },
    })),
  }
}

function buildMergeCorrection(part: Part, targets: Part[]): Correction {
  return {
    id: `${part.id}:merge`,
    title: t('corrections.merge'),
    hint: t('corrections.mergeHint', { name: part.displayName }),
    options: targets.map((target) => ({
      label: target.displayName,
      value: { type: 'mergeParts', sourcePartId: part.id, targetPartId: target.id },
    })),
  }
}

function buildRemoveCorrection(part: Part): Correction {
  const label = t('corrections.removePart', { name: part.displayName })
  return {
    id: `${part.id}:remove`,
    title: t('corrections.remove'),
    hint: t('corrections.removeHint'),
    options: [{ label, value: { type: 'removePart', partId: part.id } }],
  }
}

export function listPartCorrections(score: Score, part: Part): Correction[] {
  const isDrums = isDrumPart(score, part)
  const otherParts = score.revision.parts.filter((other) => other !== part)
  const mergeTargets = otherParts.filter((other) => isDrumPart(score, other) === isDrums)
  const corrections = [
    !isDrums && buildInstrumentCorrection(score, part),
    part.hasTab && buildTuningCorrection(score, part),
    part.hasTab && buildCapoCorrection(part),
    mergeTargets.length > 0 && buildMergeCorrection(part, mergeTargets),
    otherParts.length > 0 && buildRemoveCorrection(part),
  ]
  return corrections.filter((correction) => correction !== false)
}
