/** Returns the duration of `file` in seconds, or null when the browser cannot tell. */
export function readAudioDuration(file: File): Promise<number | null> {
  const url = URL.createObjectURL(file)
  const audio = new Audio(url)
  audio.preload = 'metadata'
  return new Promise<number | null>((resolve) => {
    audio.onloadedmetadata = () => resolve(Number.isFinite(audio.duration) ? audio.duration : null)
    audio.onerror = () => resolve(null)
  }).finally(() => URL.revokeObjectURL(url))
}
