import { formatClock, spacing } from '@scorelark/client-core'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Banner } from '../../components/Banner'
import { IconButton } from '../../components/IconButton'
import { Slider } from '../../components/Slider'
import type { FilePath } from '../../services/files'
import { useAudioPreview } from './useAudioPreview'

interface AudioPreviewProps {
  path: FilePath
  startsPlaying?: boolean
}

export function AudioPreview({ path, startsPlaying = false }: AudioPreviewProps) {
  const { t } = useTranslation('mobile')
  const preview = useAudioPreview(path, startsPlaying)
  if (preview.hasFailed) return <Banner tone="warning" message={t('audioPreview.failed')} />
  return (
    <View style={styles.player}>
      <IconButton
        variant="filled"
        isIconFilled
        icon={preview.isPlaying ? Pause : Play}
        label={t(preview.isPlaying ? 'audioPreview.pause' : 'audioPreview.play')}
        isDisabled={!preview.isLoaded}
        onPress={preview.togglePlayback}
      />
      <Slider
        label={t('audioPreview.position')}
        min={0}
        max={preview.durationSec}
        value={preview.positionSec}
        valueText={formatClock(preview.positionSec)}
        onChangeEnd={preview.seek}
        style={styles.slider}
      />
      <AppText variant="caption" color="textMuted" isTabular>
        {formatClock(preview.positionSec)} / {formatClock(preview.durationSec)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  player: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  slider: { flexBasis: 100, flexGrow: 1 },
})
