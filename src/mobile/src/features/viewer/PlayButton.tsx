import { MIN_TOUCH_TARGET, spacing } from '@scorelark/client-core'
import { useTransport } from '@scorelark/client-core/score'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, Pressable } from 'react-native'
import { Icon } from '../../components/Icon'
import { createStyles, stateStyles, useTheme } from '../../theme'

const LARGE_SIZE = 56

export function PlayButton({ isLarge = false }: { isLarge?: boolean }) {
  const { t } = useTranslation('score')
  const styles = useStyles()
  const { colors } = useTheme()
  const { isPlaying, isLoading, togglePlayback } = useTransport()
  return (
    <Pressable
      role="button"
      aria-label={t(isPlaying ? 'transport.pause' : 'transport.play')}
      aria-busy={isLoading}
      onPress={togglePlayback}
      style={({ pressed }) => [
        styles.button,
        isLarge && styles.large,
        pressed && stateStyles.pressed,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
      ) : (
        <Icon icon={isPlaying ? Pause : Play} color="onPrimary" size={isLarge ? 24 : 20} isFilled />
      )}
    </Pressable>
  )
}

const useStyles = createStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: LARGE_SIZE / 2,
    backgroundColor: colors.primary,
  },
  large: { width: LARGE_SIZE, height: LARGE_SIZE, marginHorizontal: spacing.xs },
}))
