import { colors } from '@scorelark/client-core'
import { useScoreViewConnection } from '@scorelark/client-core/score'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useServices } from '../../services/ServicesContext'
import type { WebViewHandle } from '../../services/webView'

/** The WebView that draws the notation and plays the score. */
export function ScorePage({ isCovered = false }: { isCovered?: boolean }) {
  const { t } = useTranslation('score')
  const { ScoreWebView } = useServices()
  const connection = useScoreViewConnection()
  const webViewRef = useRef<WebViewHandle>(null)
  // A terminated WebView is replaced, and the session sends its state to the new page.
  const [generation, setGeneration] = useState(0)

  useEffect(
    () => connection.attach((command) => webViewRef.current?.postMessage(JSON.stringify(command))),
    [connection, generation]
  )

  return (
    <View aria-hidden={isCovered} style={styles.page}>
      <ScoreWebView
        key={generation}
        ref={webViewRef}
        label={t('views.sheetMusic')}
        onMessage={(message) => connection.receiveEvent(JSON.parse(message))}
        onTerminate={() => setGeneration(generation + 1)}
      />
    </View>
  )
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.light.paper } })
