import { useFocusEffect, useIsFocused } from '@react-navigation/native'
import { useScore, useScoreSession } from '@scorelark/client-core/score'
import { useCallback, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAppStateChange } from '../../services/useAppStateChange'
import { useKeepAwake } from '../../services/useKeepAwake'
import { createStyles } from '../../theme'
import { ScoreArea } from './ScoreArea'
import { TransportBar } from './TransportBar'
import { useIsLandscape } from './useIsLandscape'

const SIDE_PANEL_WIDTH = 320

interface ScoreLayoutProps {
  header: ReactNode
  /** The editor's controls: below the score, or beside it in landscape. */
  panel?: ReactNode
}

/** The system suspends a hidden WebView at a time of its own choosing, so playback pauses first. */
function usePauseWhenHidden() {
  const { transport } = useScoreSession()
  useFocusEffect(useCallback(() => () => transport.pause(), [transport]))
  useAppStateChange((state) => state === 'background' && transport.pause())
}

/** The frame that the viewer, the editor and a view link share, around one lasting WebView. */
export function ScoreLayout({ header, panel }: ScoreLayoutProps) {
  const styles = useStyles()
  const { top, right, bottom, left } = useSafeAreaInsets()
  const isLandscape = useIsLandscape()
  const { isLoaded } = useScore()
  // A score on a music stand is read without touching the phone, whether or not it plays.
  useKeepAwake(useIsFocused())
  usePauseWhenHidden()

  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {header}
      <View style={[styles.body, isLandscape && styles.row]}>
        <ScoreArea />
        {panel && <View style={isLandscape ? styles.sidePanel : styles.bar}>{panel}</View>}
      </View>
      {isLoaded && (
        <View style={[styles.bar, { paddingBottom: bottom }]}>
          <TransportBar isCompact={isLandscape || Boolean(panel)} />
        </View>
      )}
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row' },
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  sidePanel: {
    width: SIDE_PANEL_WIDTH,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}))
