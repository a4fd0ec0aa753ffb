import { useCallback, useEffect, useState } from 'react'
import { useServices } from '../../services/ServicesContext'
import { useAppStateChange } from '../../services/useAppStateChange'

interface MicrophoneAccess {
  /** How the user refused, or null if access is granted or has not been requested. */
  refusal: 'denied' | 'blocked' | null
  /** Resolves with whether access is granted. */
  requestAccess(): Promise<boolean>
}

export function useMicrophoneAccess(): MicrophoneAccess {
  const { microphonePermission } = useServices()
  const [refusal, setRefusal] = useState<MicrophoneAccess['refusal']>(null)

  const checkAccess = useCallback(() => {
    void microphonePermission.check().then((status) => {
      // `check` also reports `denied` before the first request, so that status changes nothing.
      if (status !== 'denied') setRefusal(status === 'granted' ? null : status)
    })
  }, [microphonePermission])
  useEffect(checkAccess, [checkAccess])
  // The user may be returning from the system settings.
  useAppStateChange(checkAccess)

  return {
    refusal,
    async requestAccess() {
      const status = await microphonePermission.request()
      setRefusal(status === 'granted' ? null : status)
      return status === 'granted'
    },
  }
}
