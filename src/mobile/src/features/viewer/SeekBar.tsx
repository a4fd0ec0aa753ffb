import { formatClock, spacing } from '@scorelark/client-core'
import { usePosition, useTransport } from '@scorelark/client-core/score'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { AppText } from '../../components/AppText'
import { Slider } from '../../components/Slider'
import { MAX_BAR_FONT_SCALE } from './ToolButton'

interface SeekBarProps {
  showsTimes: boolean
  style: StyleProp<ViewStyle>
}

export function SeekBar({ showsTimes, style }: SeekBarProps) {
  const { t } = useTranslation('score')
  const { durationSec, seek } = useTransport()
  const { positionSec, measureNumber } = usePosition()
  const [draggedSec, setDraggedSec] = useState<number | null>(null)

  function finishDrag(valueSec: number) {
    seek(valueSec)
    setDraggedSec(null)
  }

  return (
    <View style={[styles.row, style]}>
      {showsTimes && <Clock timeSec={draggedSec ?? positionSec} />}
      <Slider
        label={t('transport.position')}
        value={positionSec}
        valueText={t('transport.positionValue', { time: formatClock(positionSec), measureNumber })}
        min={0}
        max={durationSec}
        onChange={setDraggedSec}
        onChangeEnd={finishDrag}
        style={styles.slider}
      />
      {showsTimes && <Clock timeSec={durationSec} />}
    </View>
  )
}

function Clock({ timeSec }: { timeSec: number }) {
  return (
    <AppText
      variant="caption"
      color="textMuted"
      isTabular
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {formatClock(timeSec)}
    </AppText>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1 },
})
