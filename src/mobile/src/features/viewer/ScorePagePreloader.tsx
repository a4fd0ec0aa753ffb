import { useFocusEffect } from '@react-navigation/native'
import { noop } from '@tanstack/react-query'
import { useCallback, useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { useServices } from '../../services/ServicesContext'

/** Lets the screen finish its own first render. */
const PRELOAD_DELAY_MS = 1000

/**
 * Runs an invisible score page until its screen first loses focus. Android's WebViews share one
 * engine, so the first score then finds it started and the page's script compiled.
 */
export function ScorePagePreloader() {
  const { ScoreWebView } = useServices()
  const [isStarted, setIsStarted] = useState(false)
  const [isFinished, setIsFinished] = useState(false)
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsStarted(true), PRELOAD_DELAY_MS)
      return () => {
        clearTimeout(timer)
        setIsFinished(true)
      }
    }, [])
  )

  // On iOS each WebView has its own process.
  if (!isStarted || isFinished || Platform.OS === 'ios') return null
  return (
    <View aria-hidden style={styles.page}>
      <ScoreWebView ref={null} label="" onMessage={noop} onTerminate={() => setIsFinished(true)} />
    </View>
  )
}

const styles = StyleSheet.create({
  page: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
    pointerEvents: 'none',
  },
})
