import { familyColors, MAX_PLAYER_COUNT, spacing, type SettingsForm } from '@scorelark/client-core'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { FieldError } from '../../components/FieldError'
import { LinkRow } from '../../components/LinkRow'
import { List } from '../../components/List'
import { Section } from '../../components/Section'
import { Stepper } from '../../components/Stepper'
import { SwitchRow } from '../../components/SwitchRow'
import { PartSwatch } from '../viewer/PartSwatch'

interface InstrumentSectionProps {
  form: SettingsForm
  onOpenPicker: () => void
}

export function SingleInstrumentSection({ form, onOpenPicker }: InstrumentSectionProps) {
  const { t } = useTranslation()
  const instrument = form.players.at(0)?.instrument
  return (
    <Section
      title={t(
        form.values.mode === 'arrangement' ? 'settings.targetInstrument' : 'settings.instrument'
      )}
    >
      <List>
        <LinkRow
          title={instrument?.name ?? t('settings.chooseInstrument')}
          leading={instrument && <PartSwatch color={familyColors[instrument.family]} />}
          onPress={onOpenPicker}
        />
      </List>
      <FieldError message={form.errors.requestedInstruments} />
    </Section>
  )
}

export function PlayersSection({ form, onOpenPicker }: InstrumentSectionProps) {
  const { t } = useTranslation()
  return (
    <Section
      title={t('settings.instruments')}
      hint={form.values.autoDetect ? t('settings.autoDetectHint') : undefined}
    >
      <List>
        <SwitchRow
          title={t('settings.autoDetect')}
          value={form.values.autoDetect}
          onChange={(autoDetect) => form.setValue('autoDetect', autoDetect)}
        />
        {form.players.map(({ instrument, count }) => (
          <View key={instrument.code} style={styles.player}>
            <PartSwatch color={familyColors[instrument.family]} />
            <View style={styles.stepper}>
              <Stepper
                label={instrument.name}
                value={count}
                min={0}
                max={MAX_PLAYER_COUNT}
                onChange={(playerCount) => form.setPlayerCount(instrument.code, playerCount)}
              />
            </View>
          </View>
        ))}
        <LinkRow icon={Plus} title={t('settings.addInstrument')} onPress={onOpenPicker} />
      </List>
      <FieldError message={form.errors.requestedInstruments} />
    </Section>
  )
}

const styles = StyleSheet.create({
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  stepper: { flex: 1 },
})
