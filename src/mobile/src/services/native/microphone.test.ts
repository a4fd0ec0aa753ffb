import AudioRecord from 'react-native-audio-record'
import Sound from 'react-native-sound'
import { recorder } from './microphone'

jest.mock('@dr.pogodin/react-native-fs', () => ({}))
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'))
jest.mock('react-native-sound', () => ({ setCategory: jest.fn() }))
jest.mock('react-native-audio-record', () => ({
  init: jest.fn(),
  on: jest.fn(),
  start: jest.fn(),
  stop: jest.fn().mockResolvedValue('/documents/recording.wav'),
}))

test('a data event is decoded as little-endian 16-bit samples', async () => {
  const onSamples = jest.fn()
  await recorder.start(onSamples)

  const [, emitData] = jest.mocked(AudioRecord.on).mock.calls[0]
  emitData(Buffer.from([0x01, 0x00, 0x00, 0x80]).toString('base64'))
  await recorder.stop()

  expect(onSamples).toHaveBeenCalledWith(Int16Array.of(1, -32768))
})

test('the mixable playback category is restored even if stopping fails', async () => {
  jest.mocked(AudioRecord.stop).mockRejectedValueOnce(new Error('No space left'))
  await recorder.start(jest.fn())

  await expect(recorder.stop()).rejects.toThrow('No space left')

  expect(Sound.setCategory).toHaveBeenCalledWith('Playback', true)
})
