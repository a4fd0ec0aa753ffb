import { format } from 'date-fns/format'
import { t } from 'i18next'
import { z } from 'zod'

const MAX_TITLE_LENGTH = 80

// The server counts code points, whereas `length` counts UTF-16 units.
const splitCodePoints = (text: string) => Array.from(text)

const collapseWhitespace = (text: string) => text.replace(/\s+/g, ' ').trim()

export const titleSchema = z
  .string()
  .normalize()
  .overwrite(collapseWhitespace)
  .min(1, { error: () => t('validation.titleRequired') })
  .refine((title) => splitCodePoints(title).length <= MAX_TITLE_LENGTH, {
    error: () => t('validation.tooLong', { count: MAX_TITLE_LENGTH }),
  })

export const renameSchema = z.object({ title: titleSchema })

function buildValidTitle(text: string) {
  const codePoints = splitCodePoints(collapseWhitespace(text.normalize()))
  return codePoints.slice(0, MAX_TITLE_LENGTH).join('').trim() || t('source.untitled')
}

export function buildTitleFromFileName(fileName: string | null): string {
  return buildValidTitle((fileName ?? '').replace(/\.mp3\s*$/i, '').replaceAll('_', ' '))
}

/** Drops labels such as "(Official Video)", which would otherwise be printed on the score. */
export function buildTitleFromVideo(videoTitle: string): string {
  return buildValidTitle(videoTitle.replace(/[([](official|lyrics?|hd|4k)\b[^)\]]*[)\]]/gi, ''))
}

export function buildRecordingTitle(recordedAt: Date | string | number = new Date()): string {
  return t('source.recordingTitle', { date: format(recordedAt, 'd MMM, HH:mm') })
}
