import { MIN_DURATION_SEC, useSession } from '@scorelark/client-core'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import type { FilePath } from '../../services/files'
import { useServices } from '../../services/ServicesContext'
import { readDurationSec } from '../audio-preview/readDurationSec'
import type { LocalSource } from '../sources/SourceSelection'

const TAKE_QUERY_KEY = 'take'

/** The file alone records that a take exists, so a take survives a restart and a sign-out. */
function useTakePath(): FilePath {
  return `documents/takes/${useSession().userId}.wav`
}

/** The user's finished recording that has not been submitted: null if none, undefined while loading. */
export function useTake(): LocalSource | null | undefined {
  const { audioFiles, files } = useServices()
  const path = useTakePath()
  const query = useQuery({
    queryKey: [TAKE_QUERY_KEY, path],
    staleTime: Infinity,
    async queryFn(): Promise<LocalSource | null> {
      if (!(await files.exists(path))) return null
      const sizeBytes = await files.getSizeBytes(path)
      const durationSec = await readDurationSec(audioFiles, path)
      return { kind: 'recording', fileUri: path, sizeBytes, durationSec }
    },
  })
  return query.isError ? null : query.data
}

interface TakeActions {
  /** A recording that is too short to transcribe is discarded. */
  saveTake(recordingPath: FilePath): Promise<'saved' | 'tooShort'>
  discardTake(): Promise<void>
}

export function useTakeActions(): TakeActions {
  const { audioFiles, files } = useServices()
  const queryClient = useQueryClient()
  const path = useTakePath()
  const reloadTake = () => queryClient.resetQueries({ queryKey: [TAKE_QUERY_KEY] })
  return {
    async saveTake(recordingPath) {
      const isTooShort = (await readDurationSec(audioFiles, recordingPath)) < MIN_DURATION_SEC
      if (!isTooShort) await files.copy(recordingPath, path)
      await files.remove(recordingPath)
      await reloadTake()
      return isTooShort ? 'tooShort' : 'saved'
    },
    async discardTake() {
      await files.remove(path)
      await reloadTake()
    },
  }
}
