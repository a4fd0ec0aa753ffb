import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme, type ColorName } from '../../theme'

const METER_HEIGHT = 88
const BAR_WIDTH = 4

export function LevelMeter({ levels, color }: { levels: number[]; color: ColorName }) {
  const { t } = useTranslation('mobile')
  const backgroundColor = useTheme().colors[color]
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('record.level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * (levels.at(-1) ?? 0))}
      style={styles.meter}
    >
      {levels.map((level, index) => (
        <View key={index} style={[styles.bar, { backgroundColor, height: level * METER_HEIGHT }]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: 280,
    height: METER_HEIGHT,
  },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
})
