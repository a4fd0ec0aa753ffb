import type { AudioTrack } from '@scorelark/client-core/score'
import { Platform } from 'react-native'
import Sound from 'react-native-sound'
import type { AudioFiles } from '../audioFiles'
import { resolvePath } from './sandbox'

/** Routes audio to the speaker, and keeps the iOS silent switch from muting it. */
export function setPlaybackCategory(): void {
  // An iOS WebView has its own audio session. Unless the app's session mixes, playing a file
  // interrupts the page, whose audio clock drives the cursor, the loop and the metronome.
  const mixesWithOthers = Platform.OS === 'ios'
  Sound.setCategory('Playback', mixesWithOthers)
}

function wrapSound(sound: Sound): AudioTrack {
  let isPlaying = false
  let speed = 1
  let notifyEnd = () => {}
  return {
    durationSec: sound.getDuration(),
    play(onEnd) {
      // Android drops the callback of a `play` call on a running player.
      notifyEnd = onEnd
      isPlaying = true
      sound.play(() => {
        isPlaying = false
        notifyEnd()
      })
      sound.setSpeed(speed)
    },
    pause() {
      isPlaying = false
      sound.pause()
    },
    seek: (positionSec) => sound.setCurrentTime(positionSec),
    setSpeed(rate) {
      speed = rate
      // On Android, `setSpeed` starts a paused player.
      if (isPlaying) sound.setSpeed(rate)
    },
    getPositionSec: () =>
      // A released sound never calls back.
      new Promise((resolve) => (sound.isLoaded() ? sound.getCurrentTime(resolve) : resolve(0))),
    release: () => sound.release(),
  }
}

export const audioFiles: AudioFiles = {
  load: (path) =>
    new Promise((resolve, reject) => {
      const sound = new Sound(resolvePath(path), '', (error) => {
        if (error) reject(new Error(`Cannot load audio from path=${path}`, { cause: error }))
        else resolve(wrapSound(sound))
      })
    }),
}
