import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { AccountScreen } from '../screens/AccountScreen'
import { ExportScreen } from '../screens/ExportScreen'
import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen'
import { ModeAndInstrumentsScreen } from '../screens/ModeAndInstrumentsScreen'
import { NewSourceScreen } from '../screens/NewSourceScreen'
import { PaywallScreen } from '../screens/PaywallScreen'
import { ProcessingScreen } from '../screens/ProcessingScreen'
import { ResultViewerScreen } from '../screens/ResultViewerScreen'
import { SharedViewScreen } from '../screens/SharedViewScreen'
import { SignInScreen } from '../screens/SignInScreen'
import { SongbookScreen } from '../screens/SongbookScreen'
import { WelcomeScreen } from '../screens/WelcomeScreen'
import type { RootStackParamList } from './types'

const Stack = createNativeStackNavigator<RootStackParamList>()

export function RootStack({ isSignedIn }: { isSignedIn: boolean }) {
  return (
    <Stack.Navigator
      // A back swipe from anywhere on the screen would compete with sliders and the piano roll.
      screenOptions={{
        headerShown: false,
        orientation: 'portrait',
        fullScreenGestureEnabled: false,
      }}
    >
      {isSignedIn ? (
        <>
          <Stack.Screen name="Songbook" component={SongbookScreen} />
          <Stack.Screen name="NewSource" component={NewSourceScreen} />
          <Stack.Screen name="ModeAndInstruments" component={ModeAndInstrumentsScreen} />
          <Stack.Screen name="Processing" component={ProcessingScreen} />
          <Stack.Screen
            name="ResultViewer"
            component={ResultViewerScreen}
            options={{ orientation: 'default' }}
          />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen name="Account" component={AccountScreen} />
        </>
      ) : (
        <>
          <Stack.Screen
            name="Welcome"
            component={WelcomeScreen}
            options={{ animationTypeForReplace: 'pop' }}
          />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        </>
      )}
      <Stack.Screen
        name="SharedView"
        component={SharedViewScreen}
        options={{ orientation: 'default' }}
      />
    </Stack.Navigator>
  )
}
