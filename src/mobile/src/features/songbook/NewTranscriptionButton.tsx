import { useNavigation } from '@react-navigation/native'
import { spacing, useIsOnline } from '@scorelark/client-core'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'

const BUTTON_HEIGHT = 56
/** The padding that keeps a list's last row above the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + 2 * spacing.xl

export function NewTranscriptionButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  return (
    <Button
      icon={Plus}
      label={t('songbook.newTranscription')}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('NewSource')}
      style={[styles.button, isOnline && styles.raised]}
    />
  )
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    maxWidth: '90%',
    minHeight: BUTTON_HEIGHT,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.xl,
    borderRadius: BUTTON_HEIGHT / 2,
  },
  raised: { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.2)' },
})
