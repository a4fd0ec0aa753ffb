import { MIN_TOUCH_TARGET, radii, spacing } from '@scorelark/client-core'
import { useHasSelection, useScoreSession } from '@scorelark/client-core/score'
import type { LucideIcon } from 'lucide-react-native'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Icon } from '../../components/Icon'
import { createStyles, stateStyles } from '../../theme'
import { MAX_BAR_FONT_SCALE } from '../viewer/ToolButton'

/** Changes the pitch, start and duration of the selection, one step a press. */
export function NudgePad() {
  const { t } = useTranslation('score')
  const { noteActions } = useScoreSession()
  const transpose = (semitones: number) => noteActions.offset({ semitones })
  return (
    <View style={useStyles().pad}>
      <NudgeGroup title={t('notes.pitch')}>
        <NudgeButton icon={ArrowDown} label={t('notes.lower')} onPress={() => transpose(-1)} />
        <NudgeButton icon={ArrowUp} label={t('notes.raise')} onPress={() => transpose(1)} />
      </NudgeGroup>
      <NudgeGroup title={t('notes.start')}>
        <NudgeButton
          icon={ArrowLeft}
          label={t('notes.earlier')}
          onPress={() => noteActions.move(-1)}
        />
        <NudgeButton
          icon={ArrowRight}
          label={t('notes.later')}
          onPress={() => noteActions.move(1)}
        />
      </NudgeGroup>
      <NudgeGroup title={t('notes.duration')}>
        <NudgeButton
          icon={Minus}
          label={t('notes.shorter')}
          onPress={() => noteActions.resize(-1)}
        />
        <NudgeButton icon={Plus} label={t('notes.longer')} onPress={() => noteActions.resize(1)} />
      </NudgeGroup>
    </View>
  )
}

function NudgeGroup({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles()
  return (
    <View style={styles.group}>
      <View style={styles.buttons}>{children}</View>
      <AppText
        aria-hidden
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </AppText>
    </View>
  )
}

interface NudgeButtonProps {
  icon: LucideIcon
  label: string
  onPress: () => void
}

function NudgeButton({ icon, label, onPress }: NudgeButtonProps) {
  const styles = useStyles()
  const isDisabled = !useHasSelection()
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        isDisabled && stateStyles.disabled,
      ]}
    >
      <Icon icon={icon} color="primary" size={22} />
    </Pressable>
  )
}

const useStyles = createStyles((colors) => ({
  pad: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  group: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', gap: 1, borderRadius: radii.control, overflow: 'hidden' },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TOUCH_TARGET,
    backgroundColor: colors.primaryTint,
  },
  pressed: { backgroundColor: colors.border },
}))
