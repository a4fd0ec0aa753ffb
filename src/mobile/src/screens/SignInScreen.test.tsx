import { screen } from '@testing-library/react-native'
import { fillField, pressButton, renderApp, TEST_PASSWORD } from '../../dev/testing/renderApp'

async function submitCredentials(
  action: 'Sign in' | 'Create account',
  email: string,
  password: string
) {
  await pressButton(action)
  await fillField('Email', email)
  await fillField('Password', password)
  await pressButton(action)
}

test('signing up opens an empty songbook', async () => {
  renderApp({ isSignedIn: false })

  await submitCredentials('Create account', 'new@example.com', TEST_PASSWORD)

  expect(await screen.findByText(/No transcriptions yet/)).toBeOnTheScreen()
})

test('tokens are stored in the keychain only', async () => {
  const { device } = renderApp({ isSignedIn: false })

  await submitCredentials('Sign in', ' Musician@Example.com ', TEST_PASSWORD)
  await screen.findByText(/No transcriptions yet/)

  expect(device.keychain?.refreshToken).toEqual(expect.any(String))
  expect([...device.storage.values()].join()).not.toContain(device.keychain?.refreshToken)
})

test('each invalid field gets its own message', async () => {
  renderApp({ isSignedIn: false })

  await submitCredentials('Create account', 'musician', 'short')

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen()
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen()
})

test('a wrong password keeps the typed email', async () => {
  renderApp({ isSignedIn: false })

  await submitCredentials('Sign in', 'musician@example.com', 'wrong password')

  expect(await screen.findByText('The email or password is wrong.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('musician@example.com')
})

test('an unreachable server says to try again later', async () => {
  const { server } = renderApp({ isSignedIn: false })
  server.isReachable = false

  await submitCredentials('Sign in', 'musician@example.com', TEST_PASSWORD)

  expect(await screen.findByText(/Try again later/)).toBeOnTheScreen()
})

test('a password reset goes to the email typed for signing in', async () => {
  renderApp({ isSignedIn: false })
  await pressButton('Sign in')
  await fillField('Email', 'musician@example.com')

  await pressButton('Forgot your password?')
  await pressButton('Send reset link')

  expect(await screen.findByText(/If musician@example.com has an account/)).toBeOnTheScreen()
})

test('an expired access token is refreshed without a sign-in', async () => {
  renderApp({ transcriptions: [{}], configureServer: (server) => server.accessTokens.clear() })

  expect(await screen.findByText('Ode to Joy')).toBeOnTheScreen()
})

test('a refused refresh signs the user out', async () => {
  renderApp({
    configureServer(server) {
      server.accessTokens.clear()
      server.refreshTokens.clear()
    },
  })

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen()
})
