import {
  describeUsage,
  DIFFICULTIES,
  useAccount,
  useIsOnline,
  useSettingsForm,
} from '@scorelark/client-core'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../components/Banner'
import { Button } from '../components/Button'
import { Field } from '../components/Field'
import { FieldError } from '../components/FieldError'
import { OfflineBanner } from '../components/OfflineBanner'
import { Screen } from '../components/Screen'
import { SegmentedField } from '../components/SegmentedField'
import { PlayersSection, SingleInstrumentSection } from '../features/settings/InstrumentSection'
import { InstrumentSheet } from '../features/settings/InstrumentSheet'
import { ModePicker } from '../features/settings/ModePicker'
import { MoreOptions } from '../features/settings/MoreOptions'
import { PlanBanner } from '../features/settings/PlanBanner'
import { useSubmitSource } from '../features/settings/useSubmitSource'
import { resetAboveSongbook } from '../navigation/actions'
import type { ScreenProps } from '../navigation/types'

export function ModeAndInstrumentsScreen({ navigation, route }: ScreenProps<'ModeAndInstruments'>) {
  const { t } = useTranslation(['shared', 'mobile'])
  const isOnline = useIsOnline()
  const account = useAccount().data
  const form = useSettingsForm({ title: route.params.title })
  const submission = useSubmitSource(route.params.source)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const openPicker = () => setIsPickerOpen(true)
  const { values, errors, rules } = form
  const isLimitReached = account?.plan === 'pro' && describeUsage(account).isLimitReached

  function submitForm() {
    const settings = form.validate()
    if (!settings) return
    submission.mutate(settings, {
      onSuccess: (jobId) =>
        navigation.dispatch(resetAboveSongbook({ name: 'Processing', params: { jobId } })),
    })
  }

  const footer = (
    <>
      {/* Repeated here, because the field with the error may be scrolled out of view. */}
      <FieldError message={errors.title ?? errors.requestedInstruments ?? errors.tempoText} />
      {submission.isError && <Banner tone="danger" message={t('mobile:settings.submitFailed')} />}
      <Button
        label={t('settings.submit')}
        isDisabled={!isOnline || isLimitReached}
        isLoading={submission.isPending}
        onPress={submitForm}
      />
    </>
  )
  return (
    <Screen isScrollable title={t('settings.heading')} banner={<OfflineBanner />} footer={footer}>
      {account && <PlanBanner account={account} />}
      <Field
        label={t('settings.title')}
        value={values.title}
        error={errors.title}
        onChangeText={(title) => form.setValue('title', title)}
        enterKeyHint="done"
      />
      <ModePicker value={values.mode} onChange={form.setMode} />
      {rules.isSingleChoice && <SingleInstrumentSection form={form} onOpenPicker={openPicker} />}
      {rules.hasAutoDetect && <PlayersSection form={form} onOpenPicker={openPicker} />}
      {rules.hasDifficulty && (
        <SegmentedField
          label={t('settings.difficulty')}
          options={DIFFICULTIES.map((value) => ({ value, label: t(`difficulties.${value}`) }))}
          value={values.difficulty}
          onChange={(difficulty) => form.setValue('difficulty', difficulty)}
        />
      )}
      <MoreOptions form={form} />
      <Banner icon={Lightbulb} message={t('settings.tip')} />
      <InstrumentSheet
        form={form}
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  )
}
