import { useIsOnline } from '@scorelark/client-core'
import { Lightbulb, Music } from 'lucide-react'
import type { SubmitEvent } from 'react'
import { flushSync } from 'react-dom'
import { useTranslation } from 'react-i18next'
import { useHistoryState } from 'wouter/use-browser-location'
import { Banner, ErrorBanner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { PlanNotice } from '@/features/account/components/PlanNotice'
import { FileDropArea } from '@/features/new-transcription/components/FileDropArea'
import { SourcePicker } from '@/features/new-transcription/components/SourcePicker'
import { useNewTranscription } from '@/features/new-transcription/hooks/useNewTranscription'
import { SettingsFields } from '@/features/transcriptions/components/SettingsFields'
import { AppLayout, SubpageHeading } from '@/layout/AppLayout'
import './NewTranscriptionPage.css'

export default function NewTranscriptionPage() {
  const { t } = useTranslation(['shared', 'browser'])
  const isOnline = useIsOnline()
  // The songbook passes on a file that was dropped there.
  const draft = useNewTranscription(useHistoryState<File | null>())

  function acceptDroppedFile(file: File) {
    draft.setTab('upload')
    draft.fileChoice.setFile(file)
  }

  function submitOrRevealError(event: SubmitEvent<HTMLFormElement>) {
    event.preventDefault()
    flushSync(draft.submit)
    event.currentTarget
      .querySelector('[role=alert], [data-invalid]')
      ?.scrollIntoView({ block: 'center' })
  }

  return (
    <FileDropArea onDrop={acceptDroppedFile}>
      <AppLayout title={t('songbook.newTranscription')}>
        <SubpageHeading>{t('songbook.newTranscription')}</SubpageHeading>
        <form className="new-transcription" noValidate onSubmit={submitOrRevealError}>
          <section className="card stack">
            <h2>{t('browser:source.heading')}</h2>
            <SourcePicker draft={draft} />
            <Banner tone="info" icon={Lightbulb}>
              {t('settings.tip')}
            </Banner>
          </section>
          <section className="card stack">
            <h2>{t('settings.heading')}</h2>
            <SettingsFields form={draft.settingsForm} />
            <PlanNotice />
            <ErrorBanner error={draft.error} />
            <Button
              type="submit"
              icon={Music}
              isPending={draft.isSubmitting}
              isDisabled={!isOnline}
            >
              {t('settings.submit')}
            </Button>
          </section>
        </form>
      </AppLayout>
    </FileDropArea>
  )
}
