import {
  buildTitleFromFileName,
  buildTitleFromVideo,
  useClient,
  useSettingsForm,
  useVideoLinkForm,
  type SettingsForm,
  type TranscriptionSettings,
  type UploadSource,
  type VideoLinkForm,
} from '@scorelark/client-core'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useLocation } from 'wouter'
import { routes } from '@/routes'
import { storeUploadFile } from '@/services/uploadTransport'
import { useFileChoice, type FileChoice } from './useFileChoice'

export type SourceTab = 'upload' | 'link'

export interface NewTranscription {
  tab: SourceTab
  setTab: (tab: SourceTab) => void
  fileChoice: FileChoice
  linkForm: VideoLinkForm
  settingsForm: SettingsForm
  /** Whether the user has submitted without a valid file or link. */
  isSourceMissing: boolean
  isSubmitting: boolean
  error: unknown
  submit: () => void
}

export function useNewTranscription(initialFile: File | null): NewTranscription {
  const { uploads } = useClient()
  const [, navigate] = useLocation()
  const [tab, setTab] = useState<SourceTab>('upload')
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const fileChoice = useFileChoice(initialFile)
  const linkForm = useVideoLinkForm()

  const file = fileChoice.problem ? null : fileChoice.file
  const source = tab === 'upload' ? file : linkForm.source
  const suggestedTitles = {
    upload: file && buildTitleFromFileName(file.name),
    link: linkForm.preview && buildTitleFromVideo(linkForm.preview.title),
  }
  const settingsForm = useSettingsForm({ title: suggestedTitles[tab] ?? '' })

  async function storeSource(chosenSource: File | UploadSource): Promise<UploadSource> {
    if (!(chosenSource instanceof File)) return chosenSource
    const fileUri = await storeUploadFile(chosenSource)
    return {
      kind: 'upload',
      fileUri,
      sizeBytes: chosenSource.size,
      durationSec: fileChoice.durationSec,
    }
  }

  const submission = useMutation({
    mutationFn: async (request: { source: File | UploadSource; settings: TranscriptionSettings }) =>
      uploads.enqueue({ ...request, source: await storeSource(request.source) }),
    onSuccess: (uploadId) => navigate(routes.processing(uploadId), { replace: true }),
  })

  function submit() {
    setHasSubmitted(true)
    const settings = source && settingsForm.validate()
    if (source && settings) submission.mutate({ source, settings })
  }

  return {
    tab,
    setTab,
    fileChoice,
    linkForm,
    settingsForm,
    isSourceMissing: hasSubmitted && !source,
    isSubmitting: submission.isPending,
    error: submission.error,
    submit,
  }
}
