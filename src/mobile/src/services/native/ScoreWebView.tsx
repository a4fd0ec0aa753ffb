import { MainBundlePath } from '@dr.pogodin/react-native-fs'
import { useImperativeHandle, useRef } from 'react'
import { Platform } from 'react-native'
import { WebView } from 'react-native-webview'
import type { ScoreWebViewProps } from '../webView'

const DIRECTORY_URL =
  Platform.OS === 'android'
    ? 'file:///android_asset/score/'
    : encodeURI(`file://${MainBundlePath}/score/`)
const SOURCE = { uri: `${DIRECTORY_URL}index.html` }
/**
 * `ignoreSilentHardwareSwitch` loops a silent file, which stops other apps' music when the page
 * loads. From iOS 17 the page sets its own audio session type instead, once it plays.
 */
const NEEDS_SILENT_LOOP = Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17

export function ScoreWebView({ ref, label, onMessage, onTerminate }: ScoreWebViewProps) {
  const webViewRef = useRef<WebView>(null)
  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => webViewRef.current?.postMessage(message),
    }),
    []
  )

  return (
    <WebView
      ref={webViewRef}
      aria-label={label}
      source={SOURCE}
      originWhitelist={['file://*']}
      allowingReadAccessToURL={DIRECTORY_URL}
      // Play is a native button, which is no user gesture within the page.
      mediaPlaybackRequiresUserAction={false}
      allowsInlineMediaPlayback
      ignoreSilentHardwareSwitch={NEEDS_SILENT_LOOP}
      // The page scrolls inside itself, and Android's font scale would break its engraving.
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      textInteractionEnabled={false}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
    />
  )
}
