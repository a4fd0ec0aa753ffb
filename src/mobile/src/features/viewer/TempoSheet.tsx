import { spacing } from '@scorelark/client-core'
import {
  MAX_SPEED_PERCENT,
  MIN_SPEED_PERCENT,
  SPEED_STEP_PERCENT,
  useTransport,
} from '@scorelark/client-core/score'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { BottomSheet } from '../../components/BottomSheet'
import { IconButton } from '../../components/IconButton'
import { List } from '../../components/List'
import { SegmentedControl } from '../../components/SegmentedControl'
import { SwitchRow } from '../../components/SwitchRow'
import type { SheetProps } from './SheetProps'

const PRESET_PERCENTS = [MIN_SPEED_PERCENT, 75, 100, 125, MAX_SPEED_PERCENT]

export function TempoSheet(props: SheetProps) {
  const { t } = useTranslation('score')
  const { speedPercent, setSpeedPercent, ...transport } = useTransport()
  return (
    <BottomSheet title={t('transport.tempo')} {...props}>
      <View style={styles.stepper}>
        <IconButton
          variant="tinted"
          icon={Minus}
          label={t('transport.slower')}
          isDisabled={speedPercent <= MIN_SPEED_PERCENT}
          onPress={() => setSpeedPercent(speedPercent - SPEED_STEP_PERCENT)}
        />
        <View accessible aria-live="polite" style={styles.value}>
          <AppText variant="title" isTabular>
            {t('percent', { value: speedPercent })}
          </AppText>
          <AppText variant="secondary" color="textMuted" isTabular>
            {t('transport.tempoValue', { value: transport.tempoBpm })}
          </AppText>
        </View>
        <IconButton
          variant="tinted"
          icon={Plus}
          label={t('transport.faster')}
          isDisabled={speedPercent >= MAX_SPEED_PERCENT}
          onPress={() => setSpeedPercent(speedPercent + SPEED_STEP_PERCENT)}
        />
      </View>
      <SegmentedControl
        optionRole="radio"
        label={t('transport.tempo')}
        options={PRESET_PERCENTS.map((value) => ({ value, label: t('percent', { value }) }))}
        value={speedPercent}
        onChange={setSpeedPercent}
      />
      <List>
        <SwitchRow
          title={t('transport.metronome')}
          value={transport.hasMetronome}
          onChange={transport.toggleMetronome}
        />
        <SwitchRow
          title={t('transport.countIn')}
          value={transport.hasCountIn}
          onChange={transport.toggleCountIn}
        />
      </List>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  value: { alignItems: 'center', minWidth: 112 },
})
