import { findMp3Problem } from '@scorelark/client-core'
import { useEffect, useState } from 'react'
import { readAudioDuration } from '../utils/readAudioDuration'

export interface FileChoice {
  file: File | null
  durationSec: number | null
  /** Why the file cannot be transcribed, in the user's words. */
  problem: string | null
  setFile: (file: File) => void
}

export function useFileChoice(initialFile: File | null): FileChoice {
  const [file, setFile] = useState(initialFile)
  const [measurement, setMeasurement] = useState<{ file: File; durationSec: number | null }>()

  useEffect(() => {
    if (file)
      void readAudioDuration(file).then((durationSec) => setMeasurement({ file, durationSec }))
  }, [file])

  const durationSec = measurement?.file === file ? measurement.durationSec : null
  const problem =
    file &&
    findMp3Problem({ name: file.name, mimeType: file.type, sizeBytes: file.size, durationSec })
  return { file, durationSec, problem, setFile }
}
