import { screen } from '@testing-library/react-native'
import { buildAccount } from '../../dev/server/factories'
import { pickMp3 } from '../../dev/testing/flows'
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  type RenderedApp,
} from '../../dev/testing/renderApp'

async function openSettings(app = renderApp()) {
  await pickMp3(app)
  await pressButton('Next')
  return app
}

async function chooseInstrument(name: string) {
  await pressButton('Choose an instrument')
  await pressControl('radio', name)
}

async function submitJob({ user }: RenderedApp) {
  await pressButton('Transcribe')
  await screen.findByRole('progressbar', { name: 'Queued' })
  return user.transcriptions[0]
}

test('the default is Multi-Instrument with automatic detection', async () => {
  const app = await openSettings()

  expect(await submitJob(app)).toMatchObject({ title: 'My song', mode: 'multi', autoDetect: true })
})

test('Single Instrument needs an instrument', async () => {
  const { user } = await openSettings()

  await pressControl('radio', 'Single Instrument')
  await pressButton('Transcribe')

  expect(screen.getAllByRole('alert')[0]).toHaveTextContent('Choose an instrument.')
  expect(user.sources).toEqual([])
})

test('an arrangement is sent with its instrument and difficulty', async () => {
  const app = await openSettings()

  await pressControl('radio', 'Arrangement')
  await chooseInstrument('Piano')
  await pressControl('radio', 'Easy')

  expect(await submitJob(app)).toMatchObject({
    mode: 'arrangement',
    requestedInstruments: ['piano'],
    difficulty: 'easy',
  })
})

test('an instrument can have several players', async () => {
  const app = await openSettings()

  await pressButton('Add an instrument')
  await pressControl('checkbox', 'Violin')
  await pressButton('Done')
  await pressButton('Increase Violin')

  expect(await submitJob(app)).toMatchObject({ requestedInstruments: ['violin', 'violin'] })
})

test('tempo, time signature, tuning and capo are sent', async () => {
  const app = await openSettings()
  await pressControl('radio', 'Single Instrument')
  await chooseInstrument('Acoustic Guitar')

  await pressButton('More options')
  await fillField('Tempo (BPM)', '96')
  await pressControl('radio', '6/8')
  await pressControl('radio', 'Drop D')
  await pressButton('Increase Capo')
  await pressButton('Done')

  expect(await submitJob(app)).toMatchObject({
    tempoBpm: 96,
    timeSignature: '6/8',
    tuning: [64, 59, 55, 50, 45, 38],
    capo: 1,
  })
})

test('the picker finds an instrument by its family', async () => {
  await openSettings()
  await pressButton('Add an instrument')

  await fillField('Search instruments', 'woodwind')

  expect(await screen.findByRole('checkbox')).toHaveTextContent('Flute')
})

test('a subscriber at the monthly limit cannot submit', async () => {
  const usage = { ...buildAccount().usage, usedSec: 7200 }

  await openSettings(renderApp({ account: { usage } }))

  expect(await screen.findByText(/Limit reached/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Transcribe' })).toBeDisabled()
})
