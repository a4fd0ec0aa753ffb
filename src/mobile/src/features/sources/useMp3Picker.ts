import { buildTitleFromFileName, findMp3Problem } from '@scorelark/client-core'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { PickedFile } from '../../services/documents'
import { USER_CACHE_DIRECTORY, type FilePath } from '../../services/files'
import type { Services } from '../../services/Services'
import { useServices } from '../../services/ServicesContext'
import { readDurationSec } from '../audio-preview/readDurationSec'
import type { LocalSource } from './SourceSelection'

const PICKED_FILE_PATH: FilePath = `${USER_CACHE_DIRECTORY}/picked.mp3`

export interface Mp3Picker {
  selection: { source: LocalSource; title: string } | null
  /** Why the last file was refused, in the user's words. */
  problem: string | null
  isBusy: boolean
  pickFile(): void
}

async function importFile(file: PickedFile, { audioFiles, files }: Services): Promise<LocalSource> {
  await file.copyTo(PICKED_FILE_PATH)
  const sizeBytes = await files.getSizeBytes(PICKED_FILE_PATH)
  // The server decodes files that the phone cannot, and then checks their duration itself.
  const durationSec = await readDurationSec(audioFiles, PICKED_FILE_PATH).catch(() => undefined)
  return { kind: 'upload', fileUri: PICKED_FILE_PATH, sizeBytes, durationSec }
}

export function useMp3Picker(): Mp3Picker {
  const { t } = useTranslation('mobile')
  const services = useServices()
  const [selection, setSelection] = useState<Mp3Picker['selection']>(null)

  /** Checks the provider's metadata first, so that an oversized file is never copied. */
  async function selectFile(file: PickedFile): Promise<string | null> {
    setSelection(null)
    const metadataProblem = findMp3Problem(file)
    if (metadataProblem) return metadataProblem
    const source = await importFile(file, services)
    const problem = findMp3Problem({ ...file, ...source })
    if (problem) await services.files.remove(source.fileUri)
    else setSelection({ source, title: buildTitleFromFileName(file.name) })
    return problem
  }

  const picking = useMutation({
    async mutationFn() {
      const file = await services.documentPicker.pickMp3()
      return file && selectFile(file)
    },
  })

  return {
    selection,
    problem: picking.isError ? t('upload.failed') : (picking.data ?? null),
    isBusy: picking.isPending,
    pickFile: picking.mutate,
  }
}
