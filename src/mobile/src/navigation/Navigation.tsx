import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native'
import { useClient, useSession } from '@scorelark/client-core'
import { StatusBar } from 'react-native'
import { useServices } from '../services/ServicesContext'
import { useTheme } from '../theme'
import { RootStack } from './RootStack'
import type { RootStackParamList } from './types'

function buildLinking(apiUrl: string, isSignedIn: boolean): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['scorelark://', `${apiUrl}/app`],
    config: {
      initialRouteName: isSignedIn ? 'Songbook' : 'Welcome',
      screens: { SharedView: 'shared/:token' },
    },
  }
}

export function Navigation() {
  const { apiUrl } = useClient()
  const { status } = useSession()
  const { splashScreen } = useServices()
  const { colors, isDark } = useTheme()
  // The launch screen stays until the stored session has been read.
  if (status === 'restoring') return null

  const isSignedIn = status === 'signedIn'
  const navigationColors = { ...DefaultTheme.colors, background: colors.background }
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark: isDark, colors: navigationColors }}
      linking={buildLinking(apiUrl, isSignedIn)}
      onReady={splashScreen.hide}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <RootStack isSignedIn={isSignedIn} />
    </NavigationContainer>
  )
}
