import { expect, test } from 'vitest'
import { buildInstrument } from '../../../../dev/testing/apiFactories'
import { groupInstruments } from './groupInstruments'

const INSTRUMENTS = [
  buildInstrument({ name: 'Alto Saxophone', family: 'woodwind' }),
  buildInstrument({ name: 'Flute', family: 'woodwind' }),
  buildInstrument({ name: 'Piano', family: 'keys' }),
]

test('families come in a fixed order, and empty ones are left out', () => {
  expect(groupInstruments(INSTRUMENTS).map((group) => group.title)).toEqual(['Keys', 'Woodwind'])
})

test('common instruments come first in their family', () => {
  const [keys] = groupInstruments(
    ['vibraphone', 'accordion', 'piano'].map((code) => buildInstrument({ code }))
  )

  expect(keys.instruments.map(({ code }) => code)).toEqual(['piano', 'vibraphone', 'accordion'])
})

test.each([
  [' SAX alto ', ['Alto Saxophone']],
  ['flûte', ['Flute']],
  ['woodwind', ['Alto Saxophone', 'Flute']],
  ['theremin', []],
])('the search %j finds %j', (search, expected) => {
  const matches = groupInstruments(INSTRUMENTS, search).flatMap((group) => group.instruments)

  expect(matches.map((instrument) => instrument.name)).toEqual(expected)
})
