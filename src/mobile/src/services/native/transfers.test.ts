import { moveFile, unlink } from '@dr.pogodin/react-native-fs'
import BlobUtil from 'react-native-blob-util'
import { files } from './files'
import { buildFileUrl } from './sandbox'
import { uploadTransport } from './uploadTransport'

const mockFetch = jest.fn()

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  exists: async () => true,
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readFile: async () => 'error body',
  unlink: jest.fn(),
}))
jest.mock('react-native-blob-util', () => ({
  config: () => ({ fetch: mockFetch }),
  fs: { slice: jest.fn() },
  wrap: (path: string) => `wrapped:${path}`,
}))

const request = { url: 'https://scorelark.test/file', headers: {} }
const chunk = {
  ...request,
  fileUri: 'documents/uploads/1',
  startByte: 100,
  endByte: 200,
  signal: new AbortController().signal,
  onProgress: jest.fn(),
}

function mockResponse(status: number) {
  const getResponse = async () => ({ info: () => ({ status }), text: () => 'body' })
  mockFetch.mockReturnValue({ progress: getResponse, uploadProgress: getResponse })
}

const getChunkPath = () => jest.mocked(BlobUtil.fs.slice).mock.calls[0][1]

test('a complete download is moved to its path', async () => {
  mockResponse(200)

  await files.download({ ...request, path: 'cache/user/score.pdf' })

  expect(moveFile).toHaveBeenCalledWith(expect.any(String), '/caches/user/score.pdf')
})

test('an error response is returned, and not kept as the file', async () => {
  mockResponse(409)

  const response = await files.download({ ...request, path: 'cache/user/score.pdf' })

  expect(response).toEqual({ status: 409, body: 'error body' })
  expect(moveFile).not.toHaveBeenCalled()
})

test('a chunk is sent from a slice of the file', async () => {
  mockResponse(200)

  await uploadTransport.sendChunk(chunk)

  expect(BlobUtil.fs.slice).toHaveBeenCalledWith('/documents/uploads/1', getChunkPath(), 100, 200)
  expect(mockFetch).toHaveBeenCalledWith('PUT', request.url, {}, `wrapped:${getChunkPath()}`)
})

test('the slice is removed after a network failure', async () => {
  mockFetch.mockImplementationOnce(() => {
    jest.mocked(unlink).mockClear()
    return { uploadProgress: () => Promise.reject(new Error('Connection lost')) }
  })

  await expect(uploadTransport.sendChunk(chunk)).rejects.toThrow('Connection lost')

  expect(unlink).toHaveBeenCalledWith(getChunkPath())
})

test('a file URL escapes the characters of a title', () => {
  expect(buildFileUrl('cache/Étude #3 100%.pdf')).toBe(
    'file:///caches/%C3%89tude%20%233%20100%25.pdf'
  )
})
