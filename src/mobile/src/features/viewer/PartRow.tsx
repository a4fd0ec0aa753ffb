import { MIN_TOUCH_TARGET, radii, spacing } from '@scorelark/client-core'
import type { MixerChannel, MixerRow } from '@scorelark/client-core/score'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Icon } from '../../components/Icon'
import { createStyles, stateStyles } from '../../theme'
import { PartSwatch } from './PartSwatch'

export function PartRow({ part }: { part: MixerRow }) {
  const { t } = useTranslation('score')
  const styles = useStyles()
  const { name, isVisible } = part
  return (
    <View style={styles.part}>
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label={t('mixer.showOnly', { name })}
          onPress={part.showOnly}
          style={({ pressed }) => [styles.name, pressed && stateStyles.pressed]}
        >
          <PartSwatch color={part.color} />
          <AppText
            variant="bodyStrong"
            color={part.isAudible ? 'text' : 'textMuted'}
            style={styles.text}
          >
            {name}
          </AppText>
        </Pressable>
        <SoundToggles channel={part} />
        <Toggle
          label={t('mixer.show', { name })}
          isOn={isVisible}
          isDisabled={!part.canHide}
          onPress={part.toggleVisible}
        >
          <Icon icon={isVisible ? Eye : EyeOff} color={isVisible ? 'text' : 'borderStrong'} />
        </Toggle>
      </View>
      {part.hands.map((hand) => (
        <View key={hand.id} style={[styles.row, styles.hand]}>
          <AppText
            variant="secondary"
            color={hand.isAudible ? 'text' : 'textMuted'}
            style={styles.text}
          >
            {hand.name}
          </AppText>
          <SoundToggles channel={hand} />
        </View>
      ))}
    </View>
  )
}

function SoundToggles({ channel }: { channel: MixerChannel }) {
  const { t } = useTranslation('score')
  const styles = useStyles()
  const { name, isSoloed, isMuted, isAudible } = channel
  const unmutedColor = isAudible ? 'text' : 'borderStrong'
  return (
    <>
      <Toggle label={t('mixer.solo', { name })} isOn={isSoloed} onPress={channel.toggleSolo}>
        <View style={[styles.solo, isSoloed && styles.soloed]}>
          <AppText
            variant="captionStrong"
            color={isSoloed ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={1.4}
          >
            {t('mixer.columns.solo')}
          </AppText>
        </View>
      </Toggle>
      <Toggle label={t('mixer.mute', { name })} isOn={isMuted} onPress={channel.toggleMute}>
        <Icon icon={isMuted ? VolumeX : Volume2} color={isMuted ? 'danger' : unmutedColor} />
      </Toggle>
    </>
  )
}

interface ToggleProps {
  label: string
  isOn: boolean
  isDisabled?: boolean
  onPress: () => void
  children: ReactNode
}

function Toggle({ label, isOn, isDisabled, onPress, children }: ToggleProps) {
  const styles = useStyles()
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.toggle,
        pressed && stateStyles.pressed,
        isDisabled && stateStyles.disabled,
      ]}
    >
      {children}
    </Pressable>
  )
}

const useStyles = createStyles((colors) => ({
  part: { paddingVertical: spacing.xs, paddingLeft: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  hand: { paddingLeft: spacing.md + spacing.sm, paddingRight: MIN_TOUCH_TARGET },
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
  },
  text: { flex: 1 },
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
  },
  solo: {
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs + 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  soloed: { borderColor: colors.primary, backgroundColor: colors.primary },
}))
