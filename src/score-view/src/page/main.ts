/** The entry point of the phone's WebView page, which is loaded from a file:// URL. */
import type { ScoreViewConnection } from '@scorelark/client-core/score'
import type { SoundAssets } from '../player/Synthesizer'
import { createScoreView } from '../scoreView'

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void }
    scorelarkSoundAssets?: Omit<SoundAssets, 'soundBank'> & { soundBankBase64: string }
  }
}

/** For 10 MB this blocks the page for a fraction of the time that fetching a data URL does. */
function decodeBase64(base64: string): ArrayBuffer {
  const binary = atob(base64)
  const bytes = new Uint8Array(binary.length)
  for (let index = 0; index < binary.length; index += 1) bytes[index] = binary.charCodeAt(index)
  return bytes.buffer
}

/** A file:// page cannot fetch its sibling files, so a classic script brings them as base64. */
async function loadSoundAssets(): Promise<SoundAssets> {
  const script = document.createElement('script')
  await new Promise((resolve) => {
    script.onload = script.onerror = resolve
    script.src = 'sound.js'
    document.head.append(script)
  })
  const assets = window.scorelarkSoundAssets
  window.scorelarkSoundAssets = undefined
  script.remove()
  if (!assets) throw new Error(`Loading ${script.src} failed`)
  const { soundBankBase64, ...otherAssets } = assets
  return { ...otherAssets, soundBank: decodeBase64(soundBankBase64) }
}

const connection: ScoreViewConnection = {
  attach(sendCommand) {
    const listener = ({ data }: MessageEvent) => {
      // A polyfill inside OpenSheetMusicDisplay posts messages of its own.
      if (String(data).startsWith('{')) sendCommand(JSON.parse(data))
    }
    // Android dispatches the app's messages on the document and iOS on the window. A capturing
    // listener on the window receives both.
    window.addEventListener('message', listener, true)
    return () => window.removeEventListener('message', listener, true)
  },
  receiveEvent: (event) => window.ReactNativeWebView.postMessage(JSON.stringify(event)),
}

createScoreView(document.body, document.title, connection, loadSoundAssets)
