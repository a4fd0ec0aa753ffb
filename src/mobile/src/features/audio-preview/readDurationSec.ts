import type { AudioFiles } from '../../services/audioFiles'
import type { FilePath } from '../../services/files'

export async function readDurationSec(audioFiles: AudioFiles, path: FilePath): Promise<number> {
  const audioFile = await audioFiles.load(path)
  audioFile.release()
  return audioFile.durationSec
}
