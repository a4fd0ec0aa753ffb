import { formatEta, PROCESSING_STAGES, type ProcessingJob } from '@scorelark/client-core'
import { Circle, CircleCheck, CirclePause } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { ProgressBar } from '@/components/ProgressBar'
import { Spinner } from '@/components/Spinner'
import { StaffIllustration } from '@/components/StaffIllustration'
import './JobProgress.css'

function StageList({ job }: { job: ProcessingJob }) {
  const { t } = useTranslation()
  const currentIndex = PROCESSING_STAGES.findIndex((stage) => stage === job.stage)
  const CurrentIcon = job.isPaused ? CirclePause : Spinner
  return (
    <ol className="job-progress__stages">
      {PROCESSING_STAGES.map((stage, index) => (
        <li key={stage} aria-current={index === currentIndex ? 'step' : undefined}>
          {index < currentIndex && <CircleCheck size={22} />}
          {index === currentIndex && <CurrentIcon size={22} />}
          {index > currentIndex && <Circle size={22} />}
          {t(`processing.stages.${stage}`)}
        </li>
      ))}
    </ol>
  )
}

export function JobProgress({ job }: { job: ProcessingJob }) {
  const { t } = useTranslation(['shared', 'browser'])
  const stageName = t(`processing.stages.${job.stage}`)
  const percent = job.stage === 'queued' ? null : job.percent

  return (
    <div className="job-progress">
      <StaffIllustration />
      <StageList job={job} />
      <div className="field">
        <div className="row tabular">
          <span className="field__label grow">
            <span role="status">{stageName}</span>{' '}
            {percent !== null && t('browser:percent', { value: percent })}
          </span>
          {job.etaSec !== null && <span className="muted">{formatEta(job.etaSec)}</span>}
        </div>
        <ProgressBar
          label={stageName}
          percent={percent}
          tone={job.isPaused ? 'warning' : 'primary'}
        />
      </div>
      {job.isPaused ? (
        <Banner tone="warning">{t('processing.paused')}</Banner>
      ) : (
        <p className="muted">
          {t(
            job.stage === 'uploading'
              ? 'browser:processing.keepOpen'
              : 'browser:processing.canLeave'
          )}
        </p>
      )}
    </div>
  )
}
