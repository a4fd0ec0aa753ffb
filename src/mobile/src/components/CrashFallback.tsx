import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useEffect } from 'react'
import type { FallbackProps } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useServices } from '../services/ServicesContext'
import { createStyles } from '../theme'
import { StateView } from './StateView'

export function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('mobile')
  const styles = useStyles()
  const { splashScreen } = useServices()
  // After an error in the first screen, the launch screen is still visible.
  useEffect(() => void splashScreen.hide(), [splashScreen])
  return (
    <View style={styles.screen}>
      <StateView
        icon={CircleAlert}
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: resetErrorBoundary }}
      />
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}))
