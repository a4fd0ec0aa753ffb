import { timeoutManager } from '@tanstack/react-query'
import { configure } from '@testing-library/react-native'
import { setUpTests } from 'react-native-reanimated'

setUpTests()
configure({ asyncUtilTimeout: 90_000 })

// The app runs on real timers, which also fire between two awaited queries. React would warn that
// those updates are outside `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
})

// The query cache's garbage collection timers would keep Jest running after the last test.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
})
