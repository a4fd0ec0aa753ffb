import { SESSION_KEY, type Account, type Transcription } from '@scorelark/client-core'
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native'
import { Modal, type Role } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { App } from '../../src/App'
import { buildTranscription } from '../server/factories'
import { InMemoryServer } from '../server/InMemoryServer'
import { FakeDevice } from './FakeDevice'
import { createFakeServices } from './fakeServices'

export const TEST_PASSWORD = 'correct horse'

// Without the native module, a provider renders nothing until it has metrics.
const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
}

interface AppOptions {
  isSignedIn?: boolean
  account?: Partial<Account>
  transcriptions?: Partial<Transcription>[]
  configureServer?: (server: InMemoryServer) => void
}

/** Renders the whole app on its first screen, against an in-memory server with one user. */
export function renderApp({
  isSignedIn = true,
  account,
  transcriptions = [],
  configureServer,
}: AppOptions = {}) {
  const server = new InMemoryServer()
  const device = new FakeDevice()
  const user = server.addUser(TEST_PASSWORD, { plan: 'pro', ...account })
  user.transcriptions = transcriptions.map(buildTranscription)
  if (isSignedIn) {
    device.keychain = server.issueTokens(user)
    device.storage.set(SESSION_KEY, user.account.id)
  }
  configureServer?.(server)

  const services = createFakeServices(device, server)
  const app = (
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={services} />
    </SafeAreaProvider>
  )
  render(app)

  function restartApp() {
    screen.unmount()
    render(app)
  }

  function setOnline(isOnline: boolean) {
    server.isReachable = isOnline
    act(() => device.setOnline(isOnline))
  }

  return { server, device, user, services, restartApp, setOnline }
}

export type RenderedApp = ReturnType<typeof renderApp>

/** A user can reach only the topmost sheet or dialog while one is open. */
function getReachableScope() {
  const topmostModal = screen.UNSAFE_queryAllByType(Modal).at(-1)
  return topmostModal ? within(topmostModal) : screen
}

/** Waits until the control is reachable and enabled, and presses it. */
export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  fireEvent.press(
    await waitFor(() => getReachableScope().getByRole(role, { name, disabled: false }))
  )
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name)
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}
