import { useFocusEffect } from '@react-navigation/native'
import type { AudioTrack } from '@scorelark/client-core/score'
import { useCallback, useEffect, useState } from 'react'
import type { FilePath } from '../../services/files'
import { useServices } from '../../services/ServicesContext'

const POSITION_POLL_INTERVAL_MS = 100

interface AudioPreviewState {
  hasFailed: boolean
  isLoaded: boolean
  isPlaying: boolean
  durationSec: number
  positionSec: number
  togglePlayback(): void
  seek(positionSec: number): void
}

function useAudioFile(path: FilePath) {
  const { audioFiles } = useServices()
  const [audioFile, setAudioFile] = useState<AudioTrack | null>(null)
  const [hasFailed, setHasFailed] = useState(false)
  useEffect(() => {
    const loading = audioFiles.load(path).catch(() => null)
    void loading.then((loadedFile) => (loadedFile ? setAudioFile(loadedFile) : setHasFailed(true)))
    return () => void loading.then((loadedFile) => loadedFile?.release())
  }, [audioFiles, path])
  return { audioFile, hasFailed }
}

/** Plays the file at `path`, which must not change while the component is mounted. */
export function useAudioPreview(path: FilePath, startsPlaying: boolean): AudioPreviewState {
  const { audioFile, hasFailed } = useAudioFile(path)
  const [isPlaying, setIsPlaying] = useState(startsPlaying)
  const [positionSec, setPositionSec] = useState(0)

  useEffect(() => {
    if (!audioFile || !isPlaying) return
    audioFile.play(() => {
      audioFile.seek(0)
      setPositionSec(0)
      setIsPlaying(false)
    })
    const pollPosition = () => audioFile.getPositionSec().then(setPositionSec)
    const timer = setInterval(pollPosition, POSITION_POLL_INTERVAL_MS)
    return () => {
      clearInterval(timer)
      audioFile.pause()
    }
  }, [audioFile, isPlaying])

  const pauseOnBlur = useCallback(() => () => setIsPlaying(false), [])
  useFocusEffect(pauseOnBlur)

  return {
    hasFailed,
    isLoaded: audioFile !== null,
    isPlaying,
    durationSec: audioFile?.durationSec ?? 0,
    positionSec,
    togglePlayback: () => setIsPlaying(!isPlaying),
    seek(newPositionSec) {
      audioFile?.seek(newPositionSec)
      setPositionSec(newPositionSec)
    },
  }
}
