import Mic from 'lucide-react-native/icons/mic'
import Music from 'lucide-react-native/icons/music'
import Repeat from 'lucide-react-native/icons/repeat'
import { useSession } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import { AppText } from '../components/AppText'
import { Banner } from '../components/Banner'
import { Button } from '../components/Button'
import { FeatureList } from '../components/FeatureList'
import { LogoTitle } from '../components/Logo'
import { Screen } from '../components/Screen'
import { WelcomeIllustration } from '../features/auth/WelcomeIllustration'
import type { ScreenProps } from '../navigation/types'

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation()
  const { isExpired } = useSession()
  const footer = (
    <>
      <Button
        label={t('auth.signUp')}
        onPress={() => navigation.navigate('SignIn', { isNewAccount: true })}
      />
      <Button
        variant="secondary"
        label={t('auth.signIn')}
        onPress={() => navigation.navigate('SignIn', { isNewAccount: false })}
      />
    </>
  )
  return (
    <Screen
      isScrollable
      headerLeft={<LogoTitle title={t('appName')} />}
      banner={isExpired && <Banner isFullWidth tone="warning" message={t('auth.sessionExpired')} />}
      footer={footer}
    >
      <WelcomeIllustration />
      <AppText role="heading" variant="title">
        {t('welcome.title')}
      </AppText>
      <FeatureList
        features={[
          { icon: Mic, text: t('welcome.transcribe') },
          { icon: Music, text: t('welcome.read') },
          { icon: Repeat, text: t('welcome.practise') },
        ]}
      />
    </Screen>
  )
}
