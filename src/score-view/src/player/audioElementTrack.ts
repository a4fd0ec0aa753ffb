import type { AudioTrack } from '@scorelark/client-core/score'

/** Plays `file` through an audio element, which keeps the pitch at any speed. */
export async function loadAudioElementTrack(file: Blob): Promise<AudioTrack> {
  const audio = new Audio(URL.createObjectURL(file))
  await new Promise((resolve, reject) => {
    audio.onloadedmetadata = resolve
    audio.onerror = () => reject(new Error(`Audio decoding failed: ${audio.error?.message}`))
  })
  return {
    durationSec: audio.duration,
    play(onEnd) {
      audio.onended = () => onEnd()
      // A pause that directly follows rejects the pending request.
      audio.play().catch(() => onEnd())
    },
    pause: () => audio.pause(),
    seek(positionSec) {
      audio.currentTime = positionSec
    },
    setSpeed(rate) {
      audio.playbackRate = rate
    },
    getPositionSec: async () => audio.currentTime,
    release() {
      audio.pause()
      URL.revokeObjectURL(audio.src)
    },
  }
}
