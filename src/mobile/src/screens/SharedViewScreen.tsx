import { getErrorCode, useSession, useSharedTranscription } from '@scorelark/client-core'
import { ScoreProvider } from '@scorelark/client-core/score'
import Link2Off from 'lucide-react-native/icons/link-2-off'
import LogIn from 'lucide-react-native/icons/log-in'
import { useTranslation } from 'react-i18next'
import { Banner } from '../components/Banner'
import { Screen } from '../components/Screen'
import { StateView } from '../components/StateView'
import { ScoreHeader } from '../features/viewer/ScoreHeader'
import { ScoreLayout } from '../features/viewer/ScoreLayout'
import type { ScreenProps } from '../navigation/types'

/** The read-only score behind a view link. */
export function SharedViewScreen({ route, navigation }: ScreenProps<'SharedView'>) {
  const { t } = useTranslation(['score', 'shared'])
  const { token } = route.params
  const { status } = useSession()
  const { data: shared, error } = useSharedTranscription(token)
  const errorCode = error && getErrorCode(error)

  if (errorCode === 'UNAUTHORIZED' && status === 'signedOut') {
    const openSignIn = () => navigation.navigate('SignIn', { isNewAccount: false })
    return (
      <Screen>
        <StateView
          icon={LogIn}
          title={t('link.signInTitle')}
          message={t('link.signInMessage')}
          action={{ label: t('shared:auth.signIn'), variant: 'primary', onPress: openSignIn }}
        />
      </Screen>
    )
  }
  if (errorCode === 'NOT_FOUND') {
    return (
      <Screen>
        <StateView
          icon={Link2Off}
          tone="warning"
          title={t('link.goneTitle')}
          message={t('link.goneMessage')}
        />
      </Screen>
    )
  }
  const header = (
    <>
      <ScoreHeader title={shared?.title} />
      {shared?.isDemo && <Banner isFullWidth message={t('demoBanner')} />}
    </>
  )
  return (
    <ScoreProvider key={token} source={{ kind: 'shared', token }}>
      <ScoreLayout header={header} />
    </ScoreProvider>
  )
}
