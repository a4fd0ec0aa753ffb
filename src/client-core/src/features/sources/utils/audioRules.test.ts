import { expect, test } from 'vitest'
import { findMp3Problem, MAX_MP3_SIZE_BYTES } from './audioRules'

test.each([
  { name: 'SONG.MP3', mimeType: 'application/octet-stream' },
  { name: 'песня.mp3', mimeType: null, sizeBytes: null },
  { name: 'audio:1042', mimeType: 'audio/mpeg' },
  { name: null, mimeType: null },
  { name: 'song.mp3', sizeBytes: MAX_MP3_SIZE_BYTES, durationSec: 600.05 },
])('the file %j is accepted', (file) => {
  expect(findMp3Problem(file)).toBeNull()
})

test.each([
  [{ sizeBytes: 62_914_560 }, 'This file is 60 MB. The limit is 50 MB.'],
  [{ sizeBytes: MAX_MP3_SIZE_BYTES + 1 }, 'This file is 50.1 MB.'],
  [{ sizeBytes: 0 }, 'This file is empty.'],
  [{ durationSec: 601 }, 'This audio is 10:01 long.'],
  [{ durationSec: 2.9 }, 'at least 3 seconds'],
  [{ name: 'memo.m4a', mimeType: 'audio/mp4' }, 'isn’t an MP3'],
  [{ name: 'album.m3u', mimeType: 'audio/mpegurl' }, 'isn’t an MP3'],
])('the file %j is refused with %j', (file, expectedMessage) => {
  expect(findMp3Problem({ name: 'song.mp3', ...file })).toContain(expectedMessage)
})
