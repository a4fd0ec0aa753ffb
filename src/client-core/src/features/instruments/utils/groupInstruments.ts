import { t } from 'i18next'
import type { Family, Instrument } from '../../../api/types'
import { matchesSearch } from '../../../utils/search'

const FAMILIES: Family[] = [
  'keys',
  'guitar',
  'bass',
  'voice',
  'drums',
  'strings',
  'woodwind',
  'brass',
]

/** Listed first within their families, in this order. The others follow in score order. */
const COMMON_CODES = [
  'piano',
  'electric_piano',
  'acoustic_guitar',
  'electric_guitar',
  'ukulele',
  'violin',
  'viola',
  'cello',
  'double_bass',
  'flute',
  'clarinet',
  'alto_saxophone',
  'tenor_saxophone',
  'soprano_saxophone',
  'baritone_saxophone',
  'trumpet',
  'trombone',
]

function getRank({ code }: Instrument) {
  return COMMON_CODES.includes(code) ? COMMON_CODES.indexOf(code) : COMMON_CODES.length
}

export interface InstrumentGroup {
  family: Family
  title: string
  instruments: Instrument[]
}

/** Groups the instruments whose name or family contains every word of `search`. */
export function groupInstruments(instruments: Instrument[], search = ''): InstrumentGroup[] {
  const words = search.split(/\s+/)
  const groups = FAMILIES.map((family) => {
    const title = t(`families.${family}`)
    const members = instruments
      .filter((instrument) => instrument.family === family)
      .filter(({ name }) => words.every((word) => matchesSearch(`${name} ${title}`, word)))
      .sort((first, second) => getRank(first) - getRank(second))
    return { family, title, instruments: members }
  })
  return groups.filter((group) => group.instruments.length > 0)
}
