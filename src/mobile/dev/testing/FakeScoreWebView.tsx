import type { ScoreViewCommand, ScoreViewEvent } from '@scorelark/client-core/score'
import { fireEvent, screen } from '@testing-library/react-native'
import { useImperativeHandle } from 'react'
import { View } from 'react-native'
import type { ScoreWebViewProps } from '../../src/services/webView'

/** Records what the app sends to the score page. */
export const receivePageCommand = jest.fn<void, [ScoreViewCommand]>()

/** A page that does nothing until a test sends an event in its name. */
export function FakeScoreWebView({ ref }: ScoreWebViewProps) {
  useImperativeHandle(ref, () => ({
    postMessage: (message) => receivePageCommand(JSON.parse(message)),
  }))
  return <View testID="score-page" />
}

/** Returns the page of the topmost screen. */
function getPage() {
  const pages = screen.getAllByTestId('score-page', { includeHiddenElements: true })
  return pages[pages.length - 1]
}

export function sendPageEvent(event: ScoreViewEvent): void {
  fireEvent(getPage(), 'message', JSON.stringify(event))
}

export function terminatePage(): void {
  fireEvent(getPage(), 'terminate')
}
