import type { ScoreViewCommand } from '@scorelark/client-core/score'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Linking, Platform } from 'react-native'
import {
  receivePageCommand,
  sendPageEvent,
  terminatePage,
} from '../../dev/testing/FakeScoreWebView'
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  type RenderedApp,
} from '../../dev/testing/renderApp'

const SAVE_ROUTE = 'POST /transcriptions/:id/revisions'

async function openViewer(options: Parameters<typeof renderApp>[0] = {}) {
  const app = renderApp({ transcriptions: [{}], ...options })
  await pressButton(/Ode to Joy/)
  await screen.findByRole('tab', { name: 'Notation' })
  sendPageEvent({ type: 'ready' })
  return app
}

async function openEditor() {
  const app = await openViewer()
  await pressButton('Edit')
  await pressButton('Next note')
  return app
}

async function saveOperations({ server }: RenderedApp) {
  const saveRoute = jest.spyOn(server.routes, SAVE_ROUTE)
  await pressButton('Save')
  await screen.findByText('Saved as revision 2')
  return saveRoute.mock.calls[0][0].body['operations']
}

function getLastCommand(type: ScoreViewCommand['type']) {
  return receivePageCommand.mock.calls.flat().findLast((command) => command.type === type)
}

beforeEach(() => receivePageCommand.mockClear())

describe('the viewer', () => {
  test('TAB shows only the fretted part', async () => {
    await openViewer()

    await pressControl('tab', 'TAB')

    expect(getLastCommand('setLayout')).toMatchObject({ layout: { xmlPartIds: ['p2', 'p2_tab'] } })
  })

  test('the TAB is prerendered once the notation is drawn', async () => {
    await openViewer()

    sendPageEvent({ type: 'rendered' })

    expect(getLastCommand('prerenderLayout')).toMatchObject({
      layout: { xmlPartIds: ['p2', 'p2_tab'] },
    })
  })

  test('on Android, the page that the songbook preloads is removed when a score opens', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android')
    const findPage = () => screen.findByTestId('score-page', { includeHiddenElements: true })
    renderApp({ transcriptions: [{}] })
    const preloadedPage = await findPage()

    await pressButton(/Ode to Joy/)

    expect((await findPage()) === preloadedPage).toBe(false)
    platform.restore()
  })

  test('a solo silences the other part', async () => {
    await openViewer()
    await pressButton('Parts')

    await pressControl('switch', 'Solo Bass Guitar')

    expect(getLastCommand('setPlayerSettings')).toMatchObject({
      settings: { silentChannelIds: ['p1:1'] },
    })
  })

  test('a backing track is downloaded and plays on the device', async () => {
    const { device } = await openViewer()
    await pressButton('Listen to')
    await pressControl('radio', 'Without Flute')
    await waitFor(() =>
      expect(getLastCommand('setPlayerSettings')).toMatchObject({
        settings: { trackId: 'backing-p1' },
      })
    )

    sendPageEvent({ type: 'playTrack', playId: 1, positionSec: 1, rate: 1 })

    expect([...device.playingPaths]).toEqual([expect.stringContaining('backing-p1.mp3')])
  })

  test('a terminated page comes back at its position', async () => {
    await openViewer()
    const status = {
      state: 'paused',
      positionSec: 3,
      timestampMs: 0,
      rate: 1,
      limitSec: 4,
    } as const
    sendPageEvent({ type: 'statusChanged', status })

    terminatePage()
    sendPageEvent({ type: 'ready' })

    expect(getLastCommand('seek')).toEqual({ type: 'seek', positionSec: 3 })
  })

  test('the screen stays awake only while the score is open', async () => {
    const { keepAwake } = (await openViewer()).services
    expect(keepAwake.activate).toHaveBeenCalled()

    await pressButton('Back')

    await waitFor(() => expect(keepAwake.deactivate).toHaveBeenCalled())
  })

  test('a demo shows its banner and a locked export', async () => {
    await openViewer({ account: { plan: 'free' }, transcriptions: [{ isDemo: true }] })

    expect(screen.getByText('Demo – first 30 s')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Export (locked)' })).toBeOnTheScreen()
  })

  test('offline, Edit says that it needs a connection', async () => {
    const { setOnline } = await openViewer()
    setOnline(false)

    await pressButton('Edit')

    expect(await screen.findByText('Connect to the internet to do this.')).toBeOnTheScreen()
  })

  test('restoring an earlier revision adds a new one', async () => {
    const { user } = await openViewer({ transcriptions: [{ currentRevisionNumber: 2 }] })
    await pressButton('More actions')
    await pressButton('Revisions')

    await pressButton('Restore')

    await screen.findByText('Revision 1 restored')
    expect(user.transcriptions[0].currentRevisionNumber).toBe(3)
  })
})

describe('the editor', () => {
  test('leaving with an edit asks first', async () => {
    const app = await openEditor()
    await pressButton('Raise a semitone')

    await pressButton('Cancel')
    await pressButton('Keep editing')

    expect(await saveOperations(app)).toMatchObject([{ id: 'n1', pitchMidi: 77 }])
  })

  test('an unsaved edit survives a restart of the app', async () => {
    const app = await openEditor()
    await pressButton('Raise a semitone')
    await screen.findByText(/^F5/)

    app.restartApp()
    await pressButton(/Ode to Joy/)

    expect(await screen.findByText(/^Your unsaved edits/)).toBeOnTheScreen()
    expect(await saveOperations(app)).toMatchObject([{ id: 'n1', pitchMidi: 77 }])
  })

  test('a failed save is shown and loses no edit', async () => {
    const app = await openEditor()
    const restoreRoute = app.server.failRoute(SAVE_ROUTE, 500, 'INTERNAL_ERROR')
    await pressButton('Make longer')

    await pressButton('Save')
    await screen.findByText(/^Not saved/)
    restoreRoute()

    expect(await saveOperations(app)).toMatchObject([{ id: 'n1', durationTicks: 600 }])
  })

  test('a lyric typed before its sheet closes is kept', async () => {
    const app = await openEditor()
    await pressButton('Note details')
    await fillField('Lyric', 'Freu-')

    await pressButton('Close')

    expect(await saveOperations(app)).toMatchObject([{ id: 'n1', lyric: 'Freu-' }])
  })

  test('the return key moves a lyric on to the next note', async () => {
    const app = await openEditor()
    await pressButton('Note details')

    for (const syllable of ['Freu-', 'de']) {
      await fillField('Lyric', syllable)
      fireEvent(screen.getByLabelText('Lyric'), 'submitEditing')
    }
    await pressButton('Close')

    expect(await saveOperations(app)).toMatchObject([
      { id: 'n1', lyric: 'Freu-' },
      { id: 'n3', lyric: 'de' },
    ])
  })

  test('an unknown chord stays in its field with an error', async () => {
    const { server } = await openEditor()
    server.failRoute(`${SAVE_ROUTE}/preview`, 422, 'INVALID_EDIT')
    await pressButton('Chord symbol')
    await fillField('Chord', 'Xyz')

    await pressButton('Done')

    expect(await screen.findByText(/“Xyz” isn’t a chord/)).toBeOnTheScreen()
    expect(screen.getByDisplayValue('Xyz')).toBeOnTheScreen()
  })

  test('a correction of the whole score is one operation', async () => {
    const app = await openEditor()
    await pressButton('Correct the score')
    await pressButton(/Time signature/)

    await pressControl('radio', '6/8')

    expect(await saveOperations(app)).toEqual([{ type: 'setTimeSignature', timeSignature: '6/8' }])
  })
})

describe('a view link opened while signed out', () => {
  function openLink(token: string, isDemo = false) {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`scorelark://shared/${token}`)
    renderApp({
      isSignedIn: false,
      transcriptions: [{ id: 't1', isDemo }],
      configureServer: (server) =>
        server.shareLinks.set('t1', { token: 'valid', url: '', createdAt: '' }),
    })
  }

  test('can be played but not edited', async () => {
    openLink('valid')

    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull()
  })

  test("asks for a sign-in if it is a demo's", async () => {
    openLink('valid', true)

    expect(await screen.findByText('Sign in to see this score')).toBeOnTheScreen()
  })

  test('says so if it was revoked', async () => {
    openLink('revoked')

    expect(await screen.findByText('This link doesn’t work')).toBeOnTheScreen()
  })
})
