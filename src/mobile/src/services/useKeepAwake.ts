import { useEffect } from 'react'
import { useServices } from './ServicesContext'

export function useKeepAwake(isActive: boolean): void {
  const { keepAwake } = useServices()
  useEffect(() => {
    if (!isActive) return
    keepAwake.activate()
    return () => keepAwake.deactivate()
  }, [isActive, keepAwake])
}
