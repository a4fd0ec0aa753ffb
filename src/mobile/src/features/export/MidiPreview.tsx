import {
  useCreateExport,
  useIsOnline,
  useRenderMidiPreview,
  type ExportRequest,
} from '@scorelark/client-core'
import { useMutation } from '@tanstack/react-query'
import Play from 'lucide-react-native/icons/play'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { ErrorBanner } from '../../components/ErrorBanner'
import { Section } from '../../components/Section'
import { useDownloadFile } from '../../services/useDownloadFile'
import { AudioPreview } from '../audio-preview/AudioPreview'

/** iOS cannot play a MIDI file, so the server renders the export to MP3. */
export function MidiPreview({ request }: { request: ExportRequest }) {
  const { t } = useTranslation('mobile')
  const isOnline = useIsOnline()
  const downloadFile = useDownloadFile()
  const { mutateAsync: createExport } = useCreateExport()
  const { mutateAsync: renderPreview } = useRenderMidiPreview()
  const preview = useMutation({
    async mutationFn() {
      const { id } = await createExport(request)
      return downloadFile(await renderPreview(id), `exports/${id}/preview.mp3`)
    },
  })
  return (
    <Section title={t('export.preview')}>
      <ErrorBanner error={preview.error} />
      {preview.data ? (
        <Card>
          <AudioPreview path={preview.data} startsPlaying />
        </Card>
      ) : (
        <Button
          variant="secondary"
          icon={Play}
          label={t('export.listen')}
          isDisabled={!isOnline}
          isLoading={preview.isPending}
          onPress={preview.mutate}
        />
      )}
    </Section>
  )
}
