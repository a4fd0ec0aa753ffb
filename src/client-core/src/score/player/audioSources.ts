import type { ChoiceSpec } from '../choice'
import { t } from '../text'
import type { AudioSource, Revision } from '../types'

/** Identifies the audio of `source`, which for a merged part depends on what was merged. */
export function getTrackId(source: AudioSource): string | null {
  if (source.kind === 'transcription') return null
  if (source.kind === 'original') return source.kind
  return [source.kind, ...source.part.sourcePartIds].join('-')
}

function formatAudioSource(source: AudioSource): string {
  return 'part' in source
    ? t(`sources.${source.kind}`, { name: source.part.displayName })
    : t(`sources.${source.kind}`)
}

export function listAudioSources({ parts }: Revision): AudioSource[] {
  return [
    { kind: 'transcription' },
    { kind: 'original' },
    ...parts.map((part): AudioSource => ({ kind: 'stem', part })),
    ...parts.map((part): AudioSource => ({ kind: 'backing', part })),
  ]
}

export function buildAudioSourceChoice(
  sources: AudioSource[],
  selected: AudioSource
): ChoiceSpec<AudioSource> {
  return {
    id: 'audioSource',
    title: t('sources.title'),
    hint: t('sources.hint'),
    valueLabel: formatAudioSource(selected),
    options: sources.map((source) => ({
      label: formatAudioSource(source),
      group: 'part' in source ? t(`sources.${source.kind}Group`) : undefined,
      isSelected: getTrackId(source) === getTrackId(selected),
      value: source,
    })),
  }
}
