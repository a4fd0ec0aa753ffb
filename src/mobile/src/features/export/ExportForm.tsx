import {
  EXPORT_FORMATS,
  MIDI_TIMINGS,
  PAPER_SIZES,
  useExportForm,
  type Transcription,
} from '@scorelark/client-core'
import { useScore } from '@scorelark/client-core/score'
import FileCode from 'lucide-react-native/icons/file-code'
import FileText from 'lucide-react-native/icons/file-text'
import Guitar from 'lucide-react-native/icons/guitar'
import KeyboardMusic from 'lucide-react-native/icons/keyboard-music'
import { useTranslation } from 'react-i18next'
import { ErrorState } from '../../components/ErrorState'
import { OptionGrid } from '../../components/OptionGrid'
import { SegmentedField } from '../../components/SegmentedField'
import { ExportActions } from './ExportActions'
import { ExportLayout } from './ExportLayout'
import { MidiPreview } from './MidiPreview'
import { PartPicker } from './PartPicker'
import { PdfPreview } from './PdfPreview'

const FORMAT_ICONS = { pdf: FileText, midi: KeyboardMusic, musicxml: FileCode, guitarpro: Guitar }

/** Needs a `ScoreProvider`, because the parts are those of the current revision. */
export function ExportForm({ transcription }: { transcription: Transcription }) {
  const { t } = useTranslation()
  const { revision, error, reload } = useScore()
  const form = useExportForm(transcription.id, revision.parts)
  const { request, hasParts, setOptions } = form
  const { format, partIds } = request
  const formatOptions = EXPORT_FORMATS.map((value) => ({
    value,
    icon: FORMAT_ICONS[value],
    label: t(`export.formats.${value}.name`),
    description: t(`export.formats.${value}.description`),
  }))
  // A preview starts again when an option that affects it changes.
  const previewKey = [request.midiTiming, ...partIds].join()

  return (
    <ExportLayout
      subtitle={transcription.title}
      footer={<ExportActions format={format} request={hasParts ? request : null} />}
    >
      <OptionGrid
        label={t('export.format')}
        options={formatOptions}
        value={format}
        onChange={(newFormat) => setOptions({ format: newFormat })}
      />
      {Boolean(error) && <ErrorState error={error} onRetry={reload} />}
      {format === 'pdf' && hasParts && !error && <PdfPreview key={previewKey} partIds={partIds} />}
      {format === 'midi' && hasParts && <MidiPreview key={previewKey} request={request} />}
      {format === 'pdf' && (
        <SegmentedField
          label={t('export.paperSize')}
          options={PAPER_SIZES.map((value) => ({ value, label: t(`export.paperSizes.${value}`) }))}
          value={request.paperSize}
          onChange={(paperSize) => setOptions({ paperSize })}
        />
      )}
      {format === 'midi' && (
        <SegmentedField
          label={t('export.midiTiming')}
          options={MIDI_TIMINGS.map((value) => ({
            value,
            label: t(`export.midiTimings.${value}`),
          }))}
          value={request.midiTiming}
          onChange={(midiTiming) => setOptions({ midiTiming })}
        />
      )}
      {revision.parts.length > 1 && <PartPicker form={form} />}
    </ExportLayout>
  )
}
