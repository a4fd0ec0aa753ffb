import type { Ref } from 'react'

export interface WebViewHandle {
  postMessage(message: string): void
}

/** The props of a component that shows the bundled score page and fills its parent. */
export interface ScoreWebViewProps {
  ref: Ref<WebViewHandle>
  label: string
  onMessage(message: string): void
  /** The system ended the page's process. The component is unusable until it is mounted anew. */
  onTerminate(): void
}
