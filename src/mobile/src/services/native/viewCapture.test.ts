import type { View } from 'react-native'
import { captureRef } from 'react-native-view-shot'
import { viewCapture } from './viewCapture'

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn().mockResolvedValue('data:,') }))

const FRAME_DURATION_MS = 17

test('a capture waits several frames for the WebView to paint', async () => {
  jest.useFakeTimers()
  const capture = viewCapture.captureDataUri({} as View)

  await jest.advanceTimersByTimeAsync(5 * FRAME_DURATION_MS)
  expect(captureRef).not.toHaveBeenCalled()

  await jest.runOnlyPendingTimersAsync()
  expect(await capture).toBe('data:,')
})
