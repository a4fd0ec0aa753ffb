import { useMixer, type MixerChannel, type MixerRow } from '@scorelark/client-core/score'
import { Eye, EyeOff } from 'lucide-react'
import { Button, ToggleButton } from 'react-aria-components'
import { useTranslation } from 'react-i18next'
import { ColorDot } from '@/components/ColorDot'
import { WithTooltip } from '@/components/WithTooltip'
import { PanelSection } from './PanelSection'
import './Mixer.css'

function ChannelToggles({ channel }: { channel: MixerChannel }) {
  const { t } = useTranslation('score', { keyPrefix: 'mixer' })
  const toggles = [
    { kind: 'solo', isSelected: channel.isSoloed, onChange: channel.toggleSolo },
    { kind: 'mute', isSelected: channel.isMuted, onChange: channel.toggleMute },
  ] as const

  return toggles.map(({ kind, ...props }) => {
    const label = t(kind, { name: channel.name })
    return (
      <WithTooltip key={kind} label={label}>
        <ToggleButton
          {...props}
          className={`mixer__toggle mixer__toggle--${kind}`}
          aria-label={label}
        >
          {t(`${kind}Short`)}
        </ToggleButton>
      </WithTooltip>
    )
  })
}

function PartRow({ part }: { part: MixerRow }) {
  const { t } = useTranslation('score', { keyPrefix: 'mixer' })
  const { name } = part
  return (
    <li>
      <div className="mixer__row" data-silent={part.isAudible ? undefined : ''}>
        <WithTooltip label={t('showOnly', { name })}>
          <Button
            className="mixer__name row grow"
            aria-label={t('showOnly', { name })}
            onPress={part.showOnly}
          >
            <ColorDot color={part.color} />
            <span className="truncated">{name}</span>
          </Button>
        </WithTooltip>
        <ChannelToggles channel={part} />
        <WithTooltip label={t('show', { name })}>
          <ToggleButton
            className="mixer__toggle"
            aria-label={t('show', { name })}
            isSelected={part.isVisible}
            isDisabled={!part.canHide}
            onChange={part.toggleVisible}
          >
            {part.isVisible ? <Eye size={16} /> : <EyeOff size={16} />}
          </ToggleButton>
        </WithTooltip>
      </div>
      {part.hands.map((hand) => (
        <div key={hand.id} className="mixer__row mixer__row--hand">
          <span className="muted grow">{hand.name}</span>
          <ChannelToggles channel={hand} />
        </div>
      ))}
    </li>
  )
}

export function Mixer() {
  const { t } = useTranslation('score')
  const parts = useMixer()
  return (
    <PanelSection title={t('mixer.title')}>
      <ul className="mixer" aria-label={t('mixer.title')}>
        {parts.map((part) => (
          <PartRow key={part.id} part={part} />
        ))}
      </ul>
    </PanelSection>
  )
}
