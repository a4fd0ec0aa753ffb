import {
  EXPORT_FORMATS,
  MIDI_TIMINGS,
  PAPER_SIZES,
  type ExportRequest,
} from '@scorelark/client-core'
import type { Part } from '@scorelark/client-core/score'
import { FileMusic, FileText, Guitar, KeyboardMusic } from 'lucide-react'
import { CheckboxGroup, Label } from 'react-aria-components'
import { useTranslation } from 'react-i18next'
import { Checkbox } from '@/components/Checkbox'
import { OptionCards } from '@/components/OptionCards'
import { SegmentedControl } from '@/components/SegmentedControl'

export const FORMAT_ICONS = {
  pdf: FileText,
  midi: KeyboardMusic,
  musicxml: FileMusic,
  guitarpro: Guitar,
}

interface ExportOptionsProps {
  parts: Part[]
  request: Required<ExportRequest>
  onChange: (changes: Partial<ExportRequest>) => void
}

export function ExportOptions({ parts, request, onChange }: ExportOptionsProps) {
  const { t } = useTranslation('shared', { keyPrefix: 'export' })
  const formatOptions = EXPORT_FORMATS.map((format) => ({
    value: format,
    icon: FORMAT_ICONS[format],
    label: t(`formats.${format}.name`),
    description: t(`formats.${format}.description`),
  }))

  return (
    <div className="stack">
      <OptionCards
        label={t('format')}
        options={formatOptions}
        value={request.format}
        onChange={(format) => onChange({ format })}
      />
      {parts.length > 1 && (
        <CheckboxGroup value={request.partIds} onChange={(partIds) => onChange({ partIds })}>
          <Label className="field__label">{t('parts')}</Label>
          <div className="export-parts">
            {parts.map((part) => (
              <Checkbox key={part.id} value={part.id} label={part.displayName} />
            ))}
          </div>
        </CheckboxGroup>
      )}
      {request.format === 'pdf' && (
        <SegmentedControl
          label={t('paperSize')}
          options={PAPER_SIZES.map((value) => ({ value, label: t(`paperSizes.${value}`) }))}
          value={request.paperSize}
          onChange={(paperSize) => onChange({ paperSize })}
        />
      )}
      {request.format === 'midi' && (
        <SegmentedControl
          label={t('midiTiming')}
          options={MIDI_TIMINGS.map((value) => ({ value, label: t(`midiTimings.${value}`) }))}
          value={request.midiTiming}
          onChange={(midiTiming) => onChange({ midiTiming })}
        />
      )}
    </div>
  )
}
