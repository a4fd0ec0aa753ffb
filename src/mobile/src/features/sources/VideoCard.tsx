import { formatClock, radii, spacing, type VideoPreview } from '@scorelark/client-core'
import Clapperboard from 'lucide-react-native/icons/clapperboard'
import { Image, StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { Skeleton } from '../../components/Skeleton'
import { createStyles } from '../../theme'

const THUMBNAIL_SIZE = { width: 128, height: 72 }

export function VideoCard({ preview }: { preview: VideoPreview }) {
  const styles = useStyles()
  return (
    <Card style={styles.card}>
      <View style={styles.thumbnail}>
        <Icon icon={Clapperboard} color="primary" size={28} />
        {preview.thumbnailUrl !== null && (
          <Image
            aria-hidden
            source={{ uri: preview.thumbnailUrl }}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {preview.title}
        </AppText>
        <AppText variant="secondary" color="textMuted" isTabular>
          {formatClock(preview.durationSec)}
        </AppText>
      </View>
    </Card>
  )
}

export function VideoCardSkeleton() {
  const styles = useStyles()
  return (
    <Card style={styles.card}>
      <Skeleton {...THUMBNAIL_SIZE} />
      <View style={styles.text}>
        <Skeleton height={18} />
        <Skeleton width="30%" height={14} />
      </View>
    </Card>
  )
}

const useStyles = createStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  text: { flex: 1, gap: spacing.xs },
}))
