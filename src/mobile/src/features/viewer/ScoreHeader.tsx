import { spacing } from '@scorelark/client-core'
import { useScore, useViewOptions } from '@scorelark/client-core/score'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SegmentedControl } from '../../components/SegmentedControl'
import { TopBar, type TopBarProps } from '../../components/TopBar'
import { useIsLandscape } from './useIsLandscape'

/** The top bar with the view switch, which moves into the bar in landscape. */
export function ScoreHeader({ headerRight, ...topBarProps }: TopBarProps) {
  const { t } = useTranslation('score')
  const isLandscape = useIsLandscape()
  const { isLoaded, summary } = useScore()
  const { view, views, setView } = useViewOptions()
  const viewSwitch = isLoaded && (
    <View style={isLandscape ? styles.inlineSwitch : styles.switchRow}>
      <SegmentedControl label={t('views.label')} options={views} value={view} onChange={setView} />
    </View>
  )
  const actions = (
    <>
      {isLandscape && viewSwitch}
      {headerRight}
    </>
  )
  return (
    <>
      <TopBar subtitle={summary} {...topBarProps} headerRight={actions} />
      {!isLandscape && viewSwitch}
    </>
  )
}

const styles = StyleSheet.create({
  switchRow: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  inlineSwitch: { width: 280, marginHorizontal: spacing.sm },
})
