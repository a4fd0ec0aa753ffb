import { describe, expect, test, vi } from 'vitest'
import {
  connectSession,
  createMemoryValue,
  NETWORK_ERROR,
  openScoreSession,
} from '../../../dev/testing/openScoreSession'
import { buildNote, MEASURE_TICKS } from '../../../dev/testing/scoreFactories'
import type { ScoreViewCommand } from '../protocol'
import type { OfflineCopy } from './ScoreLoader'

const notes = [buildNote('n1', { startTick: MEASURE_TICKS })]

function createTrack() {
  const methods = { play: vi.fn(), pause: vi.fn(), seek: vi.fn(), setSpeed: vi.fn() }
  return { ...methods, durationSec: 16, getPositionSec: async () => 0, release: vi.fn() }
}

test('a press on a note in the viewer seeks to it and selects nothing', async () => {
  const { session, commands, getState } = await openScoreSession(notes)
  const press = { tick: MEASURE_TICKS, partId: 'piano', staff: 1, noteId: 'n1', isAdditive: false }

  session.receiveEvent({ type: 'pressed', press })

  expect(commands.at(-1)).toEqual({ type: 'seek', positionSec: 2 })
  expect(getState().selectedNoteIds).toEqual([])
})

test('the notes reach the player only when it is about to play', async () => {
  const { session, commands } = await openScoreSession(notes)
  commands.length = 0

  session.transport.togglePlayback()

  expect(commands.map(({ type }) => type)).toEqual(['setSequence', 'play'])
})

test('a seek outside the loop takes the loop along', async () => {
  const { session, getState } = await openScoreSession(notes)
  session.transport.toggleLoop()

  session.transport.seek(9)

  expect(getState().loop).toEqual({ firstMeasureIndex: 4, lastMeasureIndex: 5 })
})

test('a restarted score view gets the score, the settings and the position', async () => {
  const { session, detach } = await openScoreSession(notes)
  session.store.setState({ speedPercent: 75 })
  session.transport.seek(5)
  detach()
  const commands: ScoreViewCommand[] = []

  session.attach((command) => commands.push(command))
  session.receiveEvent({ type: 'ready' })

  expect(commands).toMatchObject([
    { type: 'setScore' },
    { type: 'setMarks' },
    { type: 'setPlayerSettings', settings: { rate: 0.75 } },
    { type: 'seek', positionSec: 5 },
  ])
})

describe('audio tracks', () => {
  test("the track starts at the player's position and rate", async () => {
    const track = createTrack()
    const { session } = await openScoreSession(notes, { loadTrack: async () => track })
    await session.transport.setAudioSource({ kind: 'original' })

    session.receiveEvent({ type: 'playTrack', playId: 1, positionSec: 3, rate: 0.5 })

    expect(track.seek).toHaveBeenCalledWith(3)
    expect(track.setSpeed).toHaveBeenCalledWith(0.5)
    expect(track.play).toHaveBeenCalledOnce()
  })

  test('a failed download keeps the current source and says why', async () => {
    const loadTrack = () => Promise.reject(NETWORK_ERROR)
    const { session, getState } = await openScoreSession(notes, { loadTrack })

    await session.transport.setAudioSource({ kind: 'original' })

    expect(getState()).toMatchObject({
      audioSource: { kind: 'transcription' },
      playerError: expect.any(String),
    })
  })

  test('a download that the user has moved on from is released', async () => {
    const track = createTrack()
    const { session, getState } = await openScoreSession(notes, { loadTrack: async () => track })

    const download = session.transport.setAudioSource({ kind: 'original' })
    session.releaseTrack()
    await download

    expect(getState().audioSource.kind).toBe('transcription')
    expect(track.release).toHaveBeenCalledOnce()
  })
})

describe('the offline copy', () => {
  async function reopenSession() {
    const offlineStorage = createMemoryValue<OfflineCopy>()
    const { api } = await openScoreSession(notes, { offlineStorage })
    await expect.poll(offlineStorage.read).not.toBeNull()
    return { api, ...connectSession({ api, offlineStorage }) }
  }

  test('opens with its notation while the server is unreachable', async () => {
    const { api, session, commands, getNotes } = await reopenSession()
    api.getRevisionNumber.mockRejectedValue(NETWORK_ERROR)
    api.getChunks.mockRejectedValue(NETWORK_ERROR)

    await expect(session.loader.refresh()).rejects.toBe(NETWORK_ERROR)
    await session.link.serveChunks(1, [1])

    expect(getNotes()).toEqual(notes)
    expect(commands.at(-1)).toMatchObject({ type: 'addChunks', chunks: [{ index: 1 }] })
  })

  test('spares the download while it is current', async () => {
    const { api, session } = await reopenSession()

    await session.loader.refresh()

    expect(api.getRevision).toHaveBeenCalledOnce()
  })

  test('gives way to a newer revision', async () => {
    const { api, session, getNotes } = await reopenSession()
    await api.saveEdit({ baseRevisionNumber: 1, operations: [{ type: 'deleteNote', id: 'n1' }] })

    await session.loader.refresh()

    expect(getNotes()).toEqual([])
  })
})
