import { useTransport } from '@scorelark/client-core/score'
import { useEffect } from 'react'

/** Keeps the screen on during playback, where the browser allows it. */
export function useWakeLock(): void {
  const { isPlaying } = useTransport()
  useEffect(() => {
    if (!isPlaying || !('wakeLock' in navigator)) return
    const request = navigator.wakeLock.request().catch(() => null)
    return () => void request.then((lock) => lock?.release())
  }, [isPlaying])
}
