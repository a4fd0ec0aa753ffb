import { formatEta, spacing, type ProcessingJob } from '@scorelark/client-core'
import Check from 'lucide-react-native/icons/check'
import Hourglass from 'lucide-react-native/icons/hourglass'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Headline } from '../../components/Headline'
import { Icon } from '../../components/Icon'
import { ProgressRing } from './ProgressRing'
import { StageList, type Stage } from './StageList'

const MAX_PERCENT_FONT_SCALE = 1.2

export function JobProgress({ job, stage }: { job: ProcessingJob; stage: Stage }) {
  const { t } = useTranslation(['shared', 'mobile'])
  const percent = stage === 'ready' ? 100 : Math.round(job.percent)
  const stageName = t(`processing.stages.${stage}`)

  function describeRemainingTime() {
    if (stage === 'ready') return t('mobile:processing.opening')
    if (job.isPaused) return t('processing.paused')
    return job.etaSec === null ? t('mobile:processing.estimating') : formatEta(job.etaSec)
  }

  function renderRingContent() {
    if (stage === 'ready') return <Icon icon={Check} color="primary" size={56} />
    if (stage === 'queued') return <Icon icon={Hourglass} color="primary" size={40} />
    return (
      <AppText
        variant="title"
        isTabular
        maxFontSizeMultiplier={MAX_PERCENT_FONT_SCALE}
        style={styles.percent}
      >
        {t('mobile:processing.percent', { percent })}
      </AppText>
    )
  }

  return (
    <>
      <View style={styles.status}>
        <View
          accessible
          role="progressbar"
          aria-label={stageName}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <ProgressRing percent={percent} tone={job.isPaused ? 'warning' : 'primary'}>
            {renderRingContent()}
          </ProgressRing>
        </View>
        <Headline align="center" title={stageName} message={describeRemainingTime()} />
      </View>
      <StageList currentStage={stage} isPaused={job.isPaused} />
      <AppText variant="secondary" color="textMuted" align="center">
        {t('processing.canLeave')}
      </AppText>
    </>
  )
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  percent: { fontSize: 34, lineHeight: 42 },
})
