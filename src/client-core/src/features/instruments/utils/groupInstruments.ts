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
    return { family, title, instruments: members }
  })
  return groups.filter((group) => group.instruments.length > 0)
}
