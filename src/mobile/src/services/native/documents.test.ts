import { moveFile, unlink } from '@dr.pogodin/react-native-fs'
import { keepLocalCopy, pick } from '@react-native-documents/picker'
import { documentPicker } from './documents'

jest.mock('react-native-share', () => ({}))
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async () => false,
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}))
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest
    .fn()
    .mockResolvedValue([{ uri: 'content://media/1', name: null, type: null, size: null }]),
}))

const sourceUri = 'content://media/1'

test('cancelling the picker is not an error', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' })

  expect(await documentPicker.pickMp3()).toBeNull()
})

test('a local copy is moved out of its directory, which is then removed', async () => {
  const localUri = 'file:///caches/uuid/picked.mp3'
  jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'success', sourceUri, localUri }])
  const file = await documentPicker.pickMp3()

  await file?.copyTo('cache/user/song.mp3')

  expect(moveFile).toHaveBeenCalledWith('/caches/uuid/picked.mp3', '/caches/user/song.mp3')
  expect(unlink).toHaveBeenCalledWith('/caches/uuid')
})

test('a copy that resolves with an error status rejects', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri, copyError: 'Offline' }])
  const file = await documentPicker.pickMp3()

  await expect(file?.copyTo('cache/user/song.mp3')).rejects.toThrow('Offline')
})
