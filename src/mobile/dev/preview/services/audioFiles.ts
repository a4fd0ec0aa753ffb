import type { AudioFiles } from '../../../src/services/audioFiles'
import { readFile } from './files'

export const audioFiles: AudioFiles = {
  async load(path) {
    const audio = new Audio(URL.createObjectURL(await readFile(path)))
    await new Promise((resolve, reject) => {
      audio.onloadedmetadata = resolve
      audio.onerror = () => reject(new Error(`Cannot load audio from path=${path}`))
    })
    return {
      durationSec: audio.duration,
      play(onEnd) {
        audio.onended = onEnd
        // The promise rejects when `pause` is called before playback has started.
        audio.play().catch(console.warn)
      },
      pause: () => audio.pause(),
      seek: (positionSec) => (audio.currentTime = positionSec),
      setSpeed: (rate) => (audio.playbackRate = rate),
      getPositionSec: async () => audio.currentTime,
      release() {
        audio.pause()
        URL.revokeObjectURL(audio.src)
      },
    }
  },
}
