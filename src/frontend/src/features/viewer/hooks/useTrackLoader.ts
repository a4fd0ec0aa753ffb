import { useClient } from '@scorelark/client-core'
import type { LoadTrack } from '@scorelark/client-core/score'

/** Loads the original audio, a stem or a backing track for the player. */
export function useTrackLoader(): LoadTrack {
  const { api } = useClient()
  return async ({ path }) => {
    const { data } = await api.get<Blob>(path, { responseType: 'blob', timeout: 0 })
    const { loadAudioElementTrack } = await import('@scorelark/score-view')
    return loadAudioElementTrack(data)
  }
}
