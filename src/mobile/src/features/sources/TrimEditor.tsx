import { formatClock, MIN_DURATION_SEC, spacing, type VideoLinkForm } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { Field, type FieldProps } from '../../components/Field'
import { FieldError } from '../../components/FieldError'
import { RangeSlider } from '../../components/RangeSlider'
import { Section } from '../../components/Section'

export function TrimEditor({ form, durationSec }: { form: VideoLinkForm; durationSec: number }) {
  const { t } = useTranslation(['shared', 'mobile'])
  const { trim } = form
  const describeHandle = (edge: keyof typeof trim, label: string) => ({
    label,
    value: trim[edge],
    valueText: formatClock(trim[edge]),
    onChange: (timeSec: number) => form.setTrim({ ...trim, [edge]: timeSec }),
  })
  return (
    <Section title={t('source.trim')}>
      <Card style={styles.card}>
        <FieldError message={form.trimError} />
        {!form.trimError && (
          <AppText variant="secondary" color="textMuted" isTabular>
            {t('source.trimSummary', { duration: formatClock(trim.endSec - trim.startSec) })}
          </AppText>
        )}
        <RangeSlider
          min={0}
          max={durationSec}
          step={1}
          minSpan={MIN_DURATION_SEC}
          start={describeHandle('startSec', t('mobile:link.startHandle'))}
          end={describeHandle('endSec', t('mobile:link.endHandle'))}
        />
        <View style={styles.fields}>
          <TimeField
            label={t('source.trimStart')}
            value={form.startText}
            onChangeText={form.setStartText}
          />
          <TimeField
            label={t('source.trimEnd')}
            value={form.endText}
            onChangeText={form.setEndText}
          />
        </View>
      </Card>
    </Section>
  )
}

function TimeField(fieldProps: FieldProps) {
  return (
    <Field
      {...fieldProps}
      // A number pad has no colon. Android shows its full keyboard for this iOS type.
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      enterKeyHint="done"
      selectTextOnFocus
      style={styles.field}
    />
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
})
