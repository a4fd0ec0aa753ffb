import { listRange } from '../numbers'
import { getInstrument } from '../parts'
import type { Ensemble, Note, Part } from '../types'

/** A channel is one staff of a part, so that each piano hand has its own. */
export interface Mix {
  mutedChannelIds: string[]
  soloedChannelIds: string[]
}

function getChannelId(partId: string, staff: number): string {
  return `${partId}:${staff}`
}

export function listChannelIds(score: Ensemble, part: Part): string[] {
  const staves = listRange(1, getInstrument(score, part).staffCount)
  return staves.map((staff) => getChannelId(part.id, staff))
}

export function isNoteSilent(note: Note, silentChannelIds: string[]): boolean {
  return silentChannelIds.includes(getChannelId(note.partId, note.staff))
}

/** A solo overrides every mute. A solo of a part that an edit removed counts for nothing. */
export function listSilentChannelIds(score: Ensemble, mix: Mix): string[] {
  const channelIds = score.revision.parts.flatMap((part) => listChannelIds(score, part))
  const hasSolo = channelIds.some((id) => mix.soloedChannelIds.includes(id))
  return channelIds.filter((id) =>
    hasSolo ? !mix.soloedChannelIds.includes(id) : mix.mutedChannelIds.includes(id)
  )
}
