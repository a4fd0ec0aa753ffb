import { formatClock, radii, spacing } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { createStyles, stateStyles } from '../../theme'
import { LevelMeter } from './LevelMeter'
import type { Recording } from './useRecording'

const BUTTON_SIZE = 76
const MAX_TIMER_FONT_SCALE = 1.3
const STATUS_TEXT_KEYS = {
  idle: 'record.readyTitle',
  recording: 'record.recording',
  saving: 'record.saving',
} as const

export function RecorderPanel({ recording }: { recording: Recording }) {
  const { t } = useTranslation('mobile')
  const styles = useStyles()
  const { elapsedSec, levels, quality } = recording.reading
  const isRecording = recording.status === 'recording'
  return (
    <Card style={styles.panel}>
      <View style={styles.clock}>
        <AppText
          variant="secondaryStrong"
          color={isRecording ? 'danger' : 'textMuted'}
          align="center"
        >
          {t(STATUS_TEXT_KEYS[recording.status])}
        </AppText>
        <AppText
          role="timer"
          variant="title"
          isTabular
          maxFontSizeMultiplier={MAX_TIMER_FONT_SCALE}
          style={styles.timer}
        >
          {formatClock(elapsedSec)}
        </AppText>
      </View>
      <LevelMeter levels={levels} color={isRecording ? 'danger' : 'border'} />
      <AppText
        aria-live="polite"
        variant={quality === 'good' ? 'secondary' : 'secondaryStrong'}
        color={quality === 'good' ? 'textMuted' : 'warning'}
        align="center"
        style={styles.hint}
      >
        {t(isRecording ? `record.hints.${quality}` : 'record.readyHint')}
      </AppText>
    </Card>
  )
}

interface RecordButtonProps {
  recording: Recording
  onStart: () => void
}

export function RecordButton({ recording, onStart }: RecordButtonProps) {
  const { t } = useTranslation('mobile')
  const styles = useStyles()
  const isRecording = recording.status === 'recording'
  const isSaving = recording.status === 'saving'
  return (
    <Pressable
      role="button"
      aria-label={t(isRecording ? 'record.stop' : 'record.start')}
      disabled={isSaving}
      onPress={isRecording ? recording.stop : onStart}
      style={({ pressed }) => [
        styles.button,
        pressed && stateStyles.pressed,
        isSaving && stateStyles.disabled,
      ]}
    >
      <View style={isRecording ? styles.stopSymbol : styles.recordSymbol} />
    </Pressable>
  )
}

const useStyles = createStyles((colors) => ({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  clock: { alignItems: 'center' },
  timer: { fontSize: 56, lineHeight: 68 },
  hint: { maxWidth: 260, minHeight: 40 },
  button: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.borderStrong,
    borderRadius: BUTTON_SIZE / 2,
  },
  recordSymbol: {
    width: '100%',
    height: '100%',
    borderRadius: BUTTON_SIZE / 2,
    backgroundColor: colors.danger,
  },
  stopSymbol: {
    width: '48%',
    height: '48%',
    borderRadius: radii.control,
    backgroundColor: colors.danger,
  },
}))
