import { spacing } from '@scorelark/client-core'
import { useLoop } from '@scorelark/client-core/score'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../../components/AppText'
import { IconButton } from '../../components/IconButton'
import { createStyles } from '../../theme'
import { MAX_BAR_FONT_SCALE } from './ToolButton'

const BADGE_SIZE = 20

/** Moves the ends of the loop by measures. Renders nothing without a loop. */
export function LoopBar() {
  const styles = useStyles()
  const { loop, firstMeasureNumber, lastMeasureNumber, moveStart, moveEnd } = useLoop()
  if (!loop) return null
  return (
    <View style={styles.bar}>
      <LoopEdge edge="start" measureNumber={firstMeasureNumber} onMove={moveStart} />
      <LoopEdge edge="end" measureNumber={lastMeasureNumber} onMove={moveEnd} />
    </View>
  )
}

interface LoopEdgeProps {
  edge: 'start' | 'end'
  measureNumber: number
  onMove: (offset: number) => void
}

function LoopEdge({ edge, measureNumber, onMove }: LoopEdgeProps) {
  const { t } = useTranslation('score')
  const styles = useStyles()
  return (
    <View style={styles.edge}>
      <IconButton icon={ChevronLeft} label={t(`loop.${edge}Earlier`)} onPress={() => onMove(-1)} />
      <View style={styles.badge}>
        <AppText variant="captionStrong" color="infoTint" maxFontSizeMultiplier={1}>
          {t(`loop.${edge}`)}
        </AppText>
      </View>
      <AppText
        aria-label={t('loop.measure', { number: measureNumber })}
        aria-live="polite"
        variant="secondaryStrong"
        color="info"
        isTabular
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {t('loop.measureShort', { number: measureNumber })}
      </AppText>
      <IconButton icon={ChevronRight} label={t(`loop.${edge}Later`)} onPress={() => onMove(1)} />
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', justifyContent: 'space-evenly', backgroundColor: colors.infoTint },
  edge: { flexDirection: 'row', alignItems: 'center' },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginRight: spacing.xs + 2,
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: colors.info,
  },
}))
