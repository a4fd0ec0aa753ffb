import { ClientProvider, createClient } from '@scorelark/client-core'
import { focusManager } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { CrashFallback } from './components/CrashFallback'
import { ToastProvider } from './components/Toast'
import './i18n'
import { Navigation } from './navigation/Navigation'
import { USER_CACHE_DIRECTORY } from './services/files'
import type { Services } from './services/Services'
import { ServicesContext } from './services/ServicesContext'
import { useAppStateChange } from './services/useAppStateChange'

export function App({ services }: { services: Services }) {
  const [client] = useState(() => createClient(services.clientAdapters))
  useEffect(
    () => client.onSignOut(() => services.files.remove(USER_CACHE_DIRECTORY)),
    [client, services]
  )
  // Queries stop polling in the background, and refetch when the app returns.
  useAppStateChange((state) => focusManager.setFocused(state === 'active'))

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ClientProvider client={client}>
            <ToastProvider>
              <ErrorBoundary FallbackComponent={CrashFallback}>
                <Navigation />
              </ErrorBoundary>
            </ToastProvider>
          </ClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
