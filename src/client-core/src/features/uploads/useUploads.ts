import { useStore } from 'zustand'
import { useClient } from '../../client/ClientProvider'
import type { Upload } from './types'

/** The uploads of the signed-in user, oldest first. */
export function useUploads(): Upload[] {
  return useStore(useClient().uploads.store, (state) => state.uploads)
}
