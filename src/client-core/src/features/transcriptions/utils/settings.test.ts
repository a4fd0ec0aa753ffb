import { expect, test } from 'vitest'
import { buildInstrument } from '../../../../dev/testing/apiFactories'
import { MODES } from './modes'
import {
  buildSettingsValues,
  findSettingsErrors,
  fitPlayersToMode,
  parseSettings,
  type SettingsValues,
} from './settings'
import { buildTuningId } from './tunings'

const DROP_D = [64, 59, 55, 50, 45, 38]
const GUITAR = 'electric_guitar'
const CATALOGUE = [
  buildInstrument({ code: 'piano' }),
  buildInstrument({
    code: GUITAR,
    allowedModes: [...MODES],
    tabCapable: true,
    tuningPresets: [{ name: 'Drop D', tuning: DROP_D }],
  }),
]

function buildValues(fields: Partial<SettingsValues>) {
  return { ...buildSettingsValues({ title: 'Song' }), ...fields }
}

test.each(['single', 'arrangement'] as const)('%s mode requires an instrument', (mode) => {
  expect(findSettingsErrors(buildValues({ mode })).requestedInstruments).toBe(
    'Choose an instrument.'
  )
})

test.each(['multi', 'rock', 'ensemble', 'leadSheet'] as const)(
  '%s mode detects instruments by default',
  (mode) => {
    expect(parseSettings(buildValues({ mode }), CATALOGUE)).toMatchObject({ autoDetect: true })
  }
)

test('turning detection off requires an instrument', () => {
  expect(parseSettings(buildValues({ autoDetect: false }), CATALOGUE)).toBeNull()
})

test.each([
  ['ensemble', ['piano', GUITAR, GUITAR]],
  ['rock', [GUITAR, GUITAR]],
  ['single', ['piano']],
  ['leadSheet', []],
] as const)('switching to %s mode keeps the players %j', (mode, expected) => {
  expect(fitPlayersToMode(['piano', GUITAR, GUITAR], mode, CATALOGUE)).toEqual(expected)
})

test.each([
  ['', null],
  [' 96 ', 96],
  ['92,5', 92.5],
  ['120 BPM', 120],
  ['１２０', 120],
])('the tempo %j is read as %j', (tempoText, expected) => {
  expect(parseSettings(buildValues({ tempoText }), CATALOGUE)?.tempoBpm).toBe(expected)
})

test.each(['29', '301', 'fast'])('the tempo %j is refused', (tempoText) => {
  expect(findSettingsErrors(buildValues({ tempoText })).tempoText).toContain('from 30 to 300')
})

test.each([
  [GUITAR, { tuning: DROP_D, capo: 2 }],
  ['piano', { tuning: [], capo: 0 }],
])('tuning and capo are sent only for a fretted instrument: %s', (code, expected) => {
  const values = buildValues({
    mode: 'single',
    requestedInstruments: [code],
    tuningId: buildTuningId(DROP_D),
    capo: 2,
  })

  expect(parseSettings(values, CATALOGUE)).toMatchObject(expected)
})

test('an unchanged form repeats the settings that it was opened with', () => {
  const settings = {
    title: 'Riff',
    mode: 'rock' as const,
    requestedInstruments: [GUITAR, GUITAR],
    autoDetect: false,
    difficulty: 'easy' as const,
    tempoBpm: 132,
    timeSignature: '6/8',
    tuning: DROP_D,
    capo: 3,
  }

  expect(parseSettings(buildSettingsValues(settings), CATALOGUE)).toEqual(settings)
})
