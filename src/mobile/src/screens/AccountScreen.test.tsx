import { screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { buildAccount } from '../../dev/server/factories'
import { pickMp3 } from '../../dev/testing/flows'
import { fillField, pressButton, renderApp, TEST_PASSWORD } from '../../dev/testing/renderApp'

test('a subscriber sees the minutes used in this period', async () => {
  renderApp({ account: { usage: { ...buildAccount().usage, usedSec: 1800 } } })

  await pressButton('Account')

  expect(await screen.findByText(/30 of 120 minutes/)).toBeOnTheScreen()
})

test('Open in browser opens the address that the server gives', async () => {
  const { user } = renderApp()
  await pressButton('Account')

  await pressButton('Open in browser')

  expect(Linking.openURL).toHaveBeenCalledWith(user.account.browserUrl)
})

test('the password can be changed', async () => {
  const { user } = renderApp()
  await pressButton('Account')
  await pressButton('Change password')

  await fillField('Current password', TEST_PASSWORD)
  await fillField('New password', 'battery staple')
  await pressButton('Save')

  await screen.findByText('Password changed')
  expect(user.password).toBe('battery staple')
})

test('signing out removes the tokens, the cached songbook and cached files', async () => {
  const app = renderApp({ transcriptions: [{}] })
  await pickMp3(app)
  await screen.findByText('My song')
  await pressButton('Back')
  await pressButton('Account')

  await pressButton('Sign out')
  await pressButton('Sign out')

  await screen.findByRole('button', { name: 'Create account' })
  await waitFor(() => expect([...app.device.storage.keys()]).toEqual([]))
  expect(app.device.keychain).toBeNull()
  expect([...app.device.files.keys()]).toEqual([])
})

test('deleting the account also deletes an unsent take', async () => {
  const { device, server, user } = renderApp()
  device.files.set(`documents/takes/${user.account.id}.wav`, { sizeBytes: 1000, durationSec: 5 })
  await pressButton('Account')

  await pressButton('Delete my account and data')
  await pressButton('Delete account')

  await screen.findByText('Your account and data were deleted')
  expect(server.users).toEqual([])
  expect([...device.files.keys()]).toEqual([])
})

test('a failed deletion keeps the user signed in', async () => {
  const { device, server } = renderApp()
  server.failRoute('DELETE /account', 500, 'INTERNAL_ERROR')
  await pressButton('Account')

  await pressButton('Delete my account and data')
  await pressButton('Delete account')

  expect(await screen.findByText(/Try again later/)).toBeOnTheScreen()
  expect(device.keychain).not.toBeNull()
})
