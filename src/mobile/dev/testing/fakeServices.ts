import {
  createStoredCredentials,
  type ClientAdapters,
  type KeyValueStorage,
  type Tokens,
} from '@scorelark/client-core'
import type { AudioTrack } from '@scorelark/client-core/score'
import type { Files } from '../../src/services/files'
import { RECORDING_SAMPLE_RATE, type Recorder } from '../../src/services/microphone'
import type { Services } from '../../src/services/Services'
import { FakeBilling } from '../FakeBilling'
import type { InMemoryServer } from '../server/InMemoryServer'
import { createHttpAdapter, createStatusChannel } from '../server/transports'
import type { FakeDevice } from './FakeDevice'
import { FakeScoreWebView } from './FakeScoreWebView'

const RECORDING_PATH = 'documents/recording.wav'

function createStorage(values: Map<string, string>): KeyValueStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  }
}

function createFiles(device: FakeDevice, server: InMemoryServer): Files {
  return {
    exists: async (path) => device.files.has(path),
    getSizeBytes: async (path) => device.getFile(path).sizeBytes,
    copy: async (sourcePath, targetPath) =>
      void device.files.set(targetPath, device.getFile(sourcePath)),
    remove: async (path) => device.removePath(path),
    async download({ url, headers, path }) {
      const response = server.handleRequest({ method: 'GET', url, headers })
      if (response.status === 200)
        device.files.set(path, { sizeBytes: response.body.length, durationSec: 30 })
      return response
    },
  }
}

function createRecorder(device: FakeDevice): Recorder {
  let sampleCount = 0
  return {
    async start(onSamples) {
      sampleCount = 0
      device.microphoneListener = (samples) => {
        sampleCount += samples.length
        onSamples(samples)
      }
    },
    async stop() {
      device.microphoneListener = null
      const durationSec = sampleCount / RECORDING_SAMPLE_RATE
      device.files.set(RECORDING_PATH, {
        sizeBytes: sampleCount * Int16Array.BYTES_PER_ELEMENT,
        durationSec,
      })
      return RECORDING_PATH
    },
  }
}

function loadAudioFile(device: FakeDevice, path: string): AudioTrack {
  let positionSec = 0
  return {
    durationSec: device.getFile(path).durationSec,
    play: () => device.playingPaths.add(path),
    pause: () => device.playingPaths.delete(path),
    seek: (newPositionSec) => (positionSec = newPositionSec),
    setSpeed() {},
    getPositionSec: async () => positionSec,
    release() {},
  }
}

function createClientAdapters(device: FakeDevice, server: InMemoryServer): ClientAdapters {
  const setKeychain = async (tokens: Tokens | null = null) => void (device.keychain = tokens)
  return {
    apiUrl: 'https://scorelark.test',
    appVersion: '1.2.3',
    httpAdapter: createHttpAdapter(server),
    statusChannel: createStatusChannel(server),
    billing: new FakeBilling(createStorage(device.storeAccount), device.showStorePrompt),
    credentials: createStoredCredentials({
      load: async () => device.keychain,
      save: setKeychain,
      clear: setKeychain,
    }),
    storage: createStorage(device.storage),
    resultStorage: createStorage(device.resultStorage),
    network: { subscribe: (listener) => device.subscribeToNetwork(listener) },
    uploadTransport: {
      hasFile: async (fileUri) => device.files.has(fileUri),
      removeFile: async (fileUri) => device.removePath(fileUri),
      sendChunk: async ({ url, headers }) => server.handleRequest({ method: 'PUT', url, headers }),
    },
  }
}

export function createFakeServices(device: FakeDevice, server: InMemoryServer) {
  return {
    clientAdapters: createClientAdapters(device, server),
    audioFiles: { load: async (path) => loadAudioFile(device, path) },
    clipboard: { getText: jest.fn().mockResolvedValue(''), setText: jest.fn() },
    documentPicker: {
      pickMp3: jest.fn().mockResolvedValue(null),
      saveFile: jest.fn().mockResolvedValue(true),
    },
    files: createFiles(device, server),
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    microphonePermission: {
      check: jest.fn().mockResolvedValue('denied'),
      request: jest.fn().mockResolvedValue('granted'),
      openSettings: jest.fn(),
    },
    recorder: createRecorder(device),
    ScoreWebView: FakeScoreWebView,
    shareSheet: { shareFile: jest.fn(), shareLink: jest.fn() },
    splashScreen: { hide: jest.fn() },
    viewCapture: { captureDataUri: jest.fn().mockResolvedValue('data:image/png;base64,') },
  } satisfies Services
}
