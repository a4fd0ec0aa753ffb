import type { AudioTrack } from '@scorelark/client-core/score'
import type { FilePath } from './files'

export interface AudioFiles {
  /** `path` must be ASCII without spaces, because iOS parses it as a URL. */
  load(path: FilePath): Promise<AudioTrack>
}
