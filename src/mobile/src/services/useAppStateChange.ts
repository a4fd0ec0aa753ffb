import { useEffect, useEffectEvent } from 'react'
import { AppState, type AppStateStatus } from 'react-native'

export function useAppStateChange(listener: (state: AppStateStatus) => void): void {
  const notifyListener = useEffectEvent(listener)
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => notifyListener(state))
    return () => subscription.remove()
  }, [])
}
