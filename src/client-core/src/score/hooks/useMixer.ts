import { toggleIds } from '../ids'
import { formatHand } from '../labels'
import { getPartColor, listVisibleParts } from '../parts'
import { listChannelIds, listSilentChannelIds, type Mix } from '../player/mix'
import { selectRevision } from '../session/state'
import { useScoreSession, useScoreState } from './useScoreSession'

export interface MixerChannel {
  id: string
  name: string
  color: string
  isMuted: boolean
  isSoloed: boolean
  isAudible: boolean
  toggleMute(): void
  toggleSolo(): void
}

export interface MixerRow extends MixerChannel {
  isVisible: boolean
  canHide: boolean
  toggleVisible(): void
  /** Hides the other parts, or shows them again if they are all hidden. */
  showOnly(): void
  hands: MixerChannel[]
}

export function useMixer(): MixerRow[] {
  const session = useScoreSession()
  const parts = useScoreState((state) => selectRevision(state).parts)
  const score = { revision: { parts }, instruments: useScoreState((state) => state.instruments) }
  const mix = useScoreState((state) => state.mix)
  const storedHiddenPartIds = useScoreState((state) => state.hiddenPartIds)
  const visibleParts = listVisibleParts(score.revision, storedHiddenPartIds)
  const hiddenPartIds = parts.filter((part) => !visibleParts.includes(part)).map((part) => part.id)
  const silentIds = listSilentChannelIds(score, mix)
  const hideParts = (partIds: string[]) => session.store.setState({ hiddenPartIds: partIds })

  function buildChannel(channelIds: string[]) {
    const toggle = (list: keyof Mix) => {
      session.store.setState({ mix: { ...mix, [list]: toggleIds(mix[list], channelIds) } })
      // The mix applies only to the synthesizer.
      session.releaseTrack()
    }
    return {
      isMuted: channelIds.every((id) => mix.mutedChannelIds.includes(id)),
      isSoloed: channelIds.every((id) => mix.soloedChannelIds.includes(id)),
      isAudible: channelIds.some((id) => !silentIds.includes(id)),
      toggleMute: () => toggle('mutedChannelIds'),
      toggleSolo: () => toggle('soloedChannelIds'),
    }
  }

  return parts.map((part) => {
    const channelIds = listChannelIds(score, part)
    const color = getPartColor(score, part)
    const isVisible = visibleParts.includes(part)
    const isAlone = isVisible && visibleParts.length === 1
    const otherPartIds = parts.filter((other) => other !== part).map((other) => other.id)
    return {
      ...buildChannel(channelIds),
      id: part.id,
      name: part.displayName,
      color,
      isVisible,
      canHide: !isAlone,
      toggleVisible: () => hideParts(toggleIds(hiddenPartIds, [part.id])),
      showOnly: () => hideParts(isAlone ? [] : otherPartIds),
      hands: (channelIds.length > 1 ? channelIds : []).map((id, index) => ({
        ...buildChannel([id]),
        id,
        name: formatHand(index + 1),
        color,
      })),
    }
  })
}
