import { captureRef } from 'react-native-view-shot'
import type { Services } from '../Services'

/** A WebView paints in another process, so its pixels arrive several frames after its messages. */
const PAINT_DELAY_MS = 500

export const viewCapture: Services['viewCapture'] = {
  async captureDataUri(view) {
    await new Promise<void>((resolve) => setTimeout(resolve, PAINT_DELAY_MS))
    return captureRef(view, { result: 'data-uri' })
  },
}
