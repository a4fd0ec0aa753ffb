import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react'
import type { ScoreWebViewProps } from '../../../src/services/webView'

/** An iframe with the WebView's message channel. Unloading its page counts as a termination. */
export function ScoreWebView({ ref, label, onMessage, onTerminate }: ScoreWebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null)
  const forwardMessage = useEffectEvent(onMessage)
  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message),
    }),
    []
  )

  // A frame's first same-origin page keeps the initial window object, and so finds the bridge on it.
  useLayoutEffect(() => {
    const ReactNativeWebView = { postMessage: (message: string) => forwardMessage(message) }
    Object.assign(frameRef.current?.contentWindow ?? {}, { ReactNativeWebView })
  }, [])

  return (
    <iframe
      ref={frameRef}
      title={label}
      src="/score/index.html"
      style={{ flex: 1, minHeight: 0, border: 0 }}
      onLoad={() => frameRef.current?.contentWindow?.addEventListener('pagehide', onTerminate)}
    />
  )
}
