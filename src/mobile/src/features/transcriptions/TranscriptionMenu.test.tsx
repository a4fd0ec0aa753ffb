import { screen, waitFor } from '@testing-library/react-native'
import { chooseViewerAction } from '../../../dev/testing/flows'
import { pressButton, renderApp } from '../../../dev/testing/renderApp'

test('Share passes the view link to the share sheet', async () => {
  const { services } = renderApp({ transcriptions: [{}] })
  await chooseViewerAction('Share')

  await pressButton('Create link')
  await pressButton('Share link')

  const expectedLink = { title: 'Ode to Joy', url: expect.stringContaining('/app/shared/') }
  await waitFor(() => expect(services.shareSheet.shareLink).toHaveBeenCalledWith(expectedLink))
})

test('Stop sharing revokes the view link', async () => {
  const { server } = renderApp({ transcriptions: [{}] })
  await chooseViewerAction('Share')
  await pressButton('Create link')

  await pressButton('Stop sharing')

  await screen.findByText('The link no longer works')
  expect(server.shareLinks.size).toBe(0)
})

test('Delete returns to a songbook without the transcription', async () => {
  renderApp({ transcriptions: [{}] })
  await chooseViewerAction('Delete')
  await screen.findByText('Delete “Ode to Joy”?')

  await pressButton('Delete')

  expect(await screen.findByText(/No transcriptions yet/)).toBeOnTheScreen()
})
