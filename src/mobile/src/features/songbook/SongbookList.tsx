import {
  getErrorMessage,
  spacing,
  useIsOnline,
  type SongbookEntry,
  type Songbook,
} from '@scorelark/client-core'
import { useCallback, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, FlatList, RefreshControl, StyleSheet } from 'react-native'
import { Banner } from '../../components/Banner'
import { useTheme } from '../../theme'
import { DeleteDialog } from '../transcriptions/DeleteDialog'
import { RenameDialog } from '../transcriptions/RenameDialog'
import { FLOATING_BUTTON_CLEARANCE } from './NewTranscriptionButton'
import { SongbookRow, type EntryAction } from './SongbookRow'

interface SongbookListProps {
  songbook: Songbook
  emptyState: ReactElement
}

export function SongbookList({ songbook, emptyState }: SongbookListProps) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const isOnline = useIsOnline()
  const [isRefreshing, setIsRefreshing] = useState(false)
  const [selectedEntry, setSelectedEntry] = useState<SongbookEntry | null>(null)
  const [action, setAction] = useState<EntryAction | null>(null)
  const openDialog = useCallback((newAction: EntryAction, entry: SongbookEntry) => {
    setSelectedEntry(entry)
    setAction(newAction)
  }, [])
  const closeDialog = () => setAction(null)

  async function refreshEntries() {
    setIsRefreshing(true)
    await songbook.refresh()
    setIsRefreshing(false)
  }

  const hasStaleEntries = isOnline && Boolean(songbook.error) && songbook.entries.length > 0
  return (
    <>
      {hasStaleEntries && (
        <Banner
          isFullWidth
          tone="danger"
          message={getErrorMessage(songbook.error)}
          action={{ label: t('actions.retry'), onPress: refreshEntries }}
        />
      )}
      <FlatList
        data={songbook.entries}
        renderItem={({ item }) => <SongbookRow entry={item} onAction={openDialog} />}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          songbook.isLoadingMore ? (
            <ActivityIndicator color={colors.primary} style={styles.spinner} />
          ) : null
        }
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshEntries}
            colors={[colors.primary]}
            tintColor={colors.primary}
            progressBackgroundColor={colors.surface}
          />
        }
        onEndReached={songbook.loadMore}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {selectedEntry && (
        <>
          <RenameDialog
            entry={selectedEntry}
            isVisible={action === 'rename'}
            onClose={closeDialog}
          />
          <DeleteDialog
            entry={selectedEntry}
            isVisible={action === 'delete'}
            onClose={closeDialog}
          />
        </>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  spinner: { padding: spacing.lg },
})
