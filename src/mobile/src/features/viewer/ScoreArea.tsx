import { spacing } from '@scorelark/client-core'
import { useScore, useViewOptions } from '@scorelark/client-core/score'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Banner } from '../../components/Banner'
import { ErrorState } from '../../components/ErrorState'
import { createStyles, useTheme } from '../../theme'
import { PianoRoll } from '../piano-roll/PianoRoll'
import { ScorePage } from './ScorePage'

/** The page is also the player, so the piano roll and the other states cover it. */
export function ScoreArea() {
  const { t } = useTranslation()
  const styles = useStyles()
  const { isLoaded, error, reload } = useScore()
  const { view, isNotationPending, notationError, retryNotation } = useViewOptions()

  function renderCover() {
    if (error) return <ErrorState error={error} onRetry={reload} />
    if (isLoaded && view === 'pianoRoll') return <PianoRoll />
    return isNotationPending ? <LoadingState /> : null
  }

  const cover = renderCover()
  return (
    <View style={styles.area}>
      {notationError !== null && (
        <Banner
          isFullWidth
          tone="danger"
          message={notationError}
          action={{ label: t('actions.retry'), onPress: retryNotation }}
        />
      )}
      <ScorePage isCovered={cover !== null} />
      {cover && <View style={[StyleSheet.absoluteFill, styles.cover]}>{cover}</View>}
    </View>
  )
}

function LoadingState() {
  const { t } = useTranslation('score')
  const { colors } = useTheme()
  return (
    <View role="status" style={useStyles().loading}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText variant="secondary" color="textMuted">
        {t('loading')}
      </AppText>
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  area: { flex: 1, overflow: 'hidden' },
  cover: { backgroundColor: colors.surface },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
}))
