import { formatClock, type VideoLinkForm } from '@scorelark/client-core'
import { Link2, SquarePlay } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { Slider } from '@/components/Slider'
import { LoadingState } from '@/components/Spinner'
import { TextField } from '@/components/TextField'

function TrimFields({ form, durationSec }: { form: VideoLinkForm; durationSec: number }) {
  const { t } = useTranslation()
  const { startSec, endSec } = form.trim
  return (
    <div className="field">
      <span className="field__label">{t('source.trim')}</span>
      <Slider
        label={t('source.trim')}
        thumbLabels={[t('source.trimStart'), t('source.trimEnd')]}
        maxValue={Math.floor(durationSec)}
        value={[startSec, endSec]}
        onChange={([start, end]) => form.setTrim({ startSec: start, endSec: end })}
      />
      <div className="two-columns tabular">
        <TextField
          label={t('source.trimStart')}
          inputMode="decimal"
          value={form.startText}
          onChange={form.setStartText}
        />
        <TextField
          label={t('source.trimEnd')}
          inputMode="decimal"
          value={form.endText}
          onChange={form.setEndText}
        />
      </div>
      {form.trimError ? (
        <p className="field__error" role="alert">
          {form.trimError}
        </p>
      ) : (
        <p className="muted">
          {t('source.trimSummary', { duration: formatClock(endSec - startSec) })}
        </p>
      )}
    </div>
  )
}

export function LinkPicker({ form, isMissing }: { form: VideoLinkForm; isMissing: boolean }) {
  const { t } = useTranslation(['shared', 'browser'])
  const { preview } = form
  const isEmptyError = isMissing && !form.linkText.trim()

  return (
    <div className="stack">
      <TextField
        label={t('source.videoLink')}
        icon={Link2}
        inputMode="url"
        autoComplete="off"
        placeholder={t('source.videoLinkPlaceholder')}
        value={form.linkText}
        error={isEmptyError ? t('browser:source.linkRequired') : form.linkError}
        onChange={form.setLinkText}
      />
      {form.isLoadingPreview && <LoadingState message={t('source.loadingPreview')} />}
      {preview && (
        <>
          <div className="video-preview">
            <span className="video-preview__thumbnail" data-tone="primary">
              <SquarePlay size={28} />
              {preview.thumbnailUrl && (
                <img
                  key={preview.thumbnailUrl}
                  src={preview.thumbnailUrl}
                  alt=""
                  onError={(event) => (event.currentTarget.hidden = true)}
                />
              )}
            </span>
            <div>
              <p className="field__label">{preview.title}</p>
              <p className="muted tabular">{formatClock(preview.durationSec)}</p>
            </div>
          </div>
          <TrimFields form={form} durationSec={preview.durationSec} />
        </>
      )}
    </div>
  )
}
