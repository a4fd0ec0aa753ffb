import { useEffect, useEffectEvent } from 'react'

/**
 * While `isActive`, blocks navigation within the app and passes the blocked address to `onBlocked`.
 * Closing or reloading the tab shows the browser's own prompt.
 */
export function useLeaveGuard(isActive: boolean, onBlocked: (url: string) => void): void {
  const handleNavigation = useEffectEvent((event: NavigateEvent) => {
    // A replacement is a redirect, as after the session has expired, and cannot be declined.
    if (!event.cancelable || !event.destination.sameDocument || event.navigationType === 'replace')
      return
    event.preventDefault()
    onBlocked(event.destination.url)
  })

  // A browser without the Navigation API reports no navigation, so links are intercepted as well.
  const handleClick = useEffectEvent((event: MouseEvent) => {
    const link = event.target instanceof Element ? event.target.closest('a') : null
    const opensNewTab = event.ctrlKey || event.metaKey || event.shiftKey
    if (!link || opensNewTab) return
    event.preventDefault()
    event.stopPropagation()
    onBlocked(link.href)
  })

  useEffect(() => {
    if (!isActive) return
    const subscription = new AbortController()
    const { signal } = subscription
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal })
    window.addEventListener('click', (event) => handleClick(event), { signal, capture: true })
    window.navigation?.addEventListener('navigate', (event) => handleNavigation(event), { signal })
    return () => subscription.abort()
  }, [isActive])
}
