import { MAX_CAPO, TIME_SIGNATURES, type SettingsForm } from '@scorelark/client-core'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { BottomSheet } from '../../components/BottomSheet'
import { Button } from '../../components/Button'
import { ChipGroup } from '../../components/ChipGroup'
import { Field } from '../../components/Field'
import { LinkRow } from '../../components/LinkRow'
import { List } from '../../components/List'
import { Section } from '../../components/Section'
import { Stepper } from '../../components/Stepper'

export function MoreOptions({ form }: { form: SettingsForm }) {
  const { t } = useTranslation(['shared', 'mobile'])
  const [isOpen, setIsOpen] = useState(false)
  const closeSheet = () => setIsOpen(false)
  return (
    <>
      <List>
        <LinkRow
          icon={SlidersHorizontal}
          title={t('settings.moreOptions')}
          subtitle={t(
            form.rules.hasTuning
              ? 'mobile:settings.frettedOptions'
              : 'mobile:settings.rhythmOptions'
          )}
          onPress={() => setIsOpen(true)}
        />
      </List>
      <BottomSheet
        isVisible={isOpen}
        title={t('settings.moreOptions')}
        onClose={closeSheet}
        footer={<Button label={t('actions.done')} onPress={closeSheet} />}
      >
        <AppText variant="secondary" color="textMuted">
          {t('settings.moreOptionsHint')}
        </AppText>
        <RhythmOptions form={form} />
        {form.rules.hasTuning && <FrettedOptions form={form} />}
      </BottomSheet>
    </>
  )
}

function RhythmOptions({ form }: { form: SettingsForm }) {
  const { t } = useTranslation()
  const timeSignatureOptions = [null, ...TIME_SIGNATURES].map((value) => ({
    value,
    label: value ?? t('settings.automatic'),
  }))
  return (
    <>
      <Field
        label={t('settings.tempo')}
        placeholder={t('settings.automatic')}
        value={form.values.tempoText}
        error={form.errors.tempoText}
        onChangeText={(text) => form.setValue('tempoText', text)}
        inputMode="decimal"
      />
      <Section title={t('settings.timeSignature')}>
        <ChipGroup
          label={t('settings.timeSignature')}
          options={timeSignatureOptions}
          value={form.values.timeSignature}
          onChange={(timeSignature) => form.setValue('timeSignature', timeSignature)}
        />
      </Section>
    </>
  )
}

function FrettedOptions({ form }: { form: SettingsForm }) {
  const { t } = useTranslation()
  const { capo, tuningId } = form.values
  return (
    <>
      <Section title={t('settings.tuning')}>
        <ChipGroup
          label={t('settings.tuning')}
          options={form.tuningOptions}
          value={tuningId}
          onChange={(newTuningId) => form.setValue('tuningId', newTuningId)}
        />
      </Section>
      <Stepper
        label={t('settings.capo')}
        min={0}
        max={MAX_CAPO}
        value={capo}
        valueText={capo === 0 ? t('settings.noCapo') : t('settings.capoFret', { fret: capo })}
        onChange={(newCapo) => form.setValue('capo', newCapo)}
      />
    </>
  )
}
