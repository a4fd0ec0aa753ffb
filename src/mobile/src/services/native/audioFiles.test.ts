import { audioFiles } from './audioFiles'

const mockSound = { getDuration: () => 30, play: jest.fn(), pause: jest.fn(), setSpeed: jest.fn() }

jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/caches' }))
jest.mock('react-native-sound', () =>
  jest.fn((_path: string, _directory: string, onLoad: (error: null) => void) => {
    queueMicrotask(() => onLoad(null))
    return mockSound
  })
)

test('a speed that is set while paused is applied only when playback starts', async () => {
  const audioFile = await audioFiles.load('cache/stem.mp3')

  audioFile.setSpeed(0.5)
  expect(mockSound.setSpeed).not.toHaveBeenCalled()

  audioFile.play(jest.fn())
  expect(mockSound.setSpeed).toHaveBeenCalledWith(0.5)
})
