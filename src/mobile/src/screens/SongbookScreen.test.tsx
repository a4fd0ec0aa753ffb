import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'
import { buildTranscription } from '../../dev/server/factories'
import { fillField, pressButton, pressControl, renderApp } from '../../dev/testing/renderApp'

const findRow = (title: string) => screen.findByRole('button', { name: title })

async function triggerRowAction(title: string, actionName: string) {
  fireEvent(await findRow(title), 'accessibilityAction', { nativeEvent: { actionName } })
}

test('a row shows the source, mode, status, duration and date', async () => {
  renderApp({
    transcriptions: [
      { sourceKind: 'recording', mode: 'rock', durationSec: 95, createdAt: '2020-03-14T12:00:00' },
    ],
  })

  const row = within(await findRow('Ode to Joy'))

  expect(row.getByLabelText('Recording')).toBeOnTheScreen()
  expect(row.getByText('Ready')).toBeOnTheScreen()
  expect(row.getByText('Rock · 1:35 · 14 Mar 2020')).toBeOnTheScreen()
})

test('search keeps the rows whose title matches', async () => {
  renderApp({ transcriptions: [{ title: 'Greensleeves' }, { title: 'Amazing Grace' }] })
  await findRow('Greensleeves')

  await fillField('Search by title', 'amaz')

  expect(await findRow('Amazing Grace')).toBeOnTheScreen()
  expect(screen.queryByText('Greensleeves')).toBeNull()
})

test('the status filter keeps the rows with that status', async () => {
  renderApp({ transcriptions: [{ title: 'Greensleeves' }, { title: 'Silence', status: 'failed' }] })
  await findRow('Greensleeves')

  await pressControl('radio', 'Failed')

  expect(await findRow('Silence')).toBeOnTheScreen()
  expect(screen.queryByText('Greensleeves')).toBeNull()
})

test('pulling the list loads new rows', async () => {
  const { user } = renderApp()
  await screen.findByText(/No transcriptions yet/)
  user.transcriptions.push(buildTranscription({ title: 'From the browser' }))

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')

  expect(await findRow('From the browser')).toBeOnTheScreen()
})

test('a badge follows the progress that the server pushes', async () => {
  const { server, user } = renderApp({ transcriptions: [{ status: 'queued' }] })
  await screen.findByText('Queued')

  act(
    () =>
      void server.updateTranscription(user.transcriptions[0], {
        status: 'processing',
        progress: 40,
      })
  )

  expect(await screen.findByText('Analysing 40%')).toBeOnTheScreen()
})

test('renaming changes the row', async () => {
  renderApp({ transcriptions: [{}] })

  await triggerRowAction('Ode to Joy', 'Rename')
  await fillField('Title', '歓喜の歌')
  await pressButton('Save')

  expect(await findRow('歓喜の歌')).toBeOnTheScreen()
})

test('a failed rename keeps the typed title', async () => {
  const { server } = renderApp({ transcriptions: [{}] })
  server.failRoute('PATCH /transcriptions/:id', 500, 'INTERNAL_ERROR')

  await triggerRowAction('Ode to Joy', 'Rename')
  await fillField('Title', 'New title')
  await pressButton('Save')

  expect(await screen.findByText(/Try again later/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('New title')
})

test('a list that failed to load can be retried', async () => {
  const { server } = renderApp({ transcriptions: [{}] })
  const restoreRoute = server.failRoute('GET /transcriptions', 429, 'RATE_LIMITED')
  await screen.findByText(/Too many attempts/)
  restoreRoute()

  await pressButton('Try again')

  expect(await findRow('Ode to Joy')).toBeOnTheScreen()
})

test('an offline start shows the cached list and disables New transcription', async () => {
  const { device, restartApp, setOnline } = renderApp({ transcriptions: [{}] })
  await waitFor(() => expect([...device.storage.values()].join()).toContain('Ode to Joy'))

  setOnline(false)
  restartApp()

  expect(await findRow('Ode to Joy')).toBeOnTheScreen()
  expect(screen.getByText('You’re offline')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'New transcription' })).toBeDisabled()
})
