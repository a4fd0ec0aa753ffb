import { useState } from 'react'
import { getErrorMessage } from '../../../api/errorMessages'
import type { VideoPreview } from '../../../api/types'
import { useDebouncedValue } from '../../../utils/useDebouncedValue'
import type { LinkSource } from '../../uploads/types'
import { useVideoPreview } from '../api/getVideoPreview'
import { buildDefaultTrim, formatTrim, parseTrim, type Trim, type TrimText } from '../utils/trim'

const LOOKUP_DELAY_MS = 400

export interface VideoLinkForm extends TrimText {
  linkText: string
  linkError: string | null
  preview: VideoPreview | null
  isLoadingPreview: boolean
  /** Always within the video, so that a slider can show it while the text is invalid. */
  trim: Trim
  trimError: string | null
  /** Null until both the link and the trim are valid. */
  source: LinkSource | null
  setLinkText(text: string): void
  setTrim(trim: Trim): void
  setStartText(text: string): void
  setEndText(text: string): void
}

export function useVideoLinkForm(): VideoLinkForm {
  const [linkText, setLinkText] = useState('')
  const [editedTrimText, setEditedTrimText] = useState<TrimText | null>(null)

  const link = linkText.trim()
  const debouncedLink = useDebouncedValue(link, LOOKUP_DELAY_MS)
  const { data: preview = null, error } = useVideoPreview(link === debouncedLink ? link : '')

  const durationSec = Math.floor(preview?.durationSec ?? 0)
  const trimText =
    editedTrimText ?? formatTrim(buildDefaultTrim(durationSec, preview?.startSec ?? 0))
  const { trim, problem } = parseTrim(trimText, durationSec)

  return {
    ...trimText,
    linkText,
    linkError: error && !preview ? getErrorMessage(error) : null,
    preview,
    isLoadingPreview: link !== '' && !preview && !error,
    trim,
    trimError: preview && problem,
    source:
      preview && !problem
        ? {
            kind: 'videoLink',
            videoUrl: preview.videoUrl,
            trimStartSec: trim.startSec,
            trimEndSec: trim.endSec,
          }
        : null,
    setLinkText(text) {
      setLinkText(text)
      if (text.trim() !== link) setEditedTrimText(null)
    },
    setTrim: (newTrim) => setEditedTrimText(formatTrim(newTrim)),
    setStartText: (startText) => setEditedTrimText({ ...trimText, startText }),
    setEndText: (endText) => setEditedTrimText({ ...trimText, endText }),
  }
}
