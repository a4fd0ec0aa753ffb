import { useNavigation } from '@react-navigation/native'
import { formatClock, formatDate, radii, spacing, type SongbookEntry } from '@scorelark/client-core'
import FileMusic from 'lucide-react-native/icons/file-music'
import Link from 'lucide-react-native/icons/link'
import Mic from 'lucide-react-native/icons/mic'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Badge } from '../../components/Badge'
import { IconTile } from '../../components/IconTile'
import { Skeleton } from '../../components/Skeleton'
import { StatusBadge } from './StatusBadge'
import { SwipeableRow, type SwipeAction } from './SwipeableRow'

const SOURCE_ICONS = { recording: Mic, upload: FileMusic, videoLink: Link }
const NO_BREAK_SPACE = '\u00a0'

export type EntryAction = 'rename' | 'delete'

interface SongbookRowProps {
  entry: SongbookEntry
  onAction: (action: EntryAction, entry: SongbookEntry) => void
}

export const SongbookRow = memo(function SongbookRow({ entry, onAction }: SongbookRowProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const renameAction: SwipeAction = {
    label: t('actions.rename'),
    icon: Pencil,
    tone: 'primary',
    onPress: () => onAction('rename', entry),
  }
  const deleteAction: SwipeAction = {
    label: t('actions.delete'),
    icon: Trash,
    tone: 'danger',
    onPress: () => onAction('delete', entry),
  }

  function openEntry() {
    if (entry.status === 'ready') navigation.navigate('ResultViewer', { transcriptionId: entry.id })
    else navigation.navigate('Processing', { jobId: entry.id })
  }

  return (
    <SwipeableRow
      actions={entry.isUpload ? [deleteAction] : [renameAction, deleteAction]}
      onPress={openEntry}
    >
      <EntrySummary entry={entry} />
    </SwipeableRow>
  )
})

function EntrySummary({ entry }: { entry: SongbookEntry }) {
  const { t } = useTranslation()
  const details = [
    t(`modes.${entry.mode}.name`),
    entry.durationSec ? formatClock(entry.durationSec) : null,
    formatDate(entry.createdAt),
  ]
  return (
    <View style={styles.row}>
      <View role="img" aria-label={t(`sourceKinds.${entry.sourceKind}`)}>
        <IconTile
          icon={SOURCE_ICONS[entry.sourceKind]}
          tone={entry.status === 'failed' ? 'danger' : 'primary'}
        />
      </View>
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {entry.title}
          </AppText>
          <View style={styles.badges}>
            {entry.isDemo && <Badge tone="info" label={t('songbook.demo')} />}
            <StatusBadge status={entry.status} progress={entry.progress} />
          </View>
        </View>
        <AppText variant="secondary" color="textMuted">
          {details.flatMap((detail) => detail?.replaceAll(' ', NO_BREAK_SPACE) ?? []).join(' · ')}
        </AppText>
      </View>
    </View>
  )
}

export function SongbookRowSkeleton() {
  return (
    <View style={styles.row}>
      <Skeleton width={40} height={40} radius={radii.card} />
      <View style={[styles.text, styles.skeletonText]}>
        <Skeleton width="55%" height={16} />
        <Skeleton width="80%" height={12} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: 2 },
  skeletonText: { gap: spacing.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { flexBasis: 108, flexGrow: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, maxWidth: '100%' },
})
