import { useSongbook, type SongbookFilter } from '@scorelark/client-core'
import CircleUserRound from 'lucide-react-native/icons/circle-user-round'
import ListMusic from 'lucide-react-native/icons/list-music'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ErrorState } from '../components/ErrorState'
import { IconButton } from '../components/IconButton'
import { LogoTitle } from '../components/Logo'
import { OfflineBanner } from '../components/OfflineBanner'
import { Screen } from '../components/Screen'
import { StateView } from '../components/StateView'
import { NewTranscriptionButton } from '../features/songbook/NewTranscriptionButton'
import { SongbookFilters } from '../features/songbook/SongbookFilters'
import { SongbookList } from '../features/songbook/SongbookList'
import { SongbookRowSkeleton } from '../features/songbook/SongbookRow'
import { ScorePagePreloader } from '../features/viewer/ScorePagePreloader'
import type { ScreenProps } from '../navigation/types'

const NO_FILTER: SongbookFilter = { search: '', status: 'all' }
const SKELETON_ROW_COUNT = 6

export function SongbookScreen({ navigation }: ScreenProps<'Songbook'>) {
  const { t } = useTranslation(['shared', 'mobile'])
  const [filter, setFilter] = useState(NO_FILTER)
  const songbook = useSongbook(filter)
  const isFiltered = filter.search !== NO_FILTER.search || filter.status !== NO_FILTER.status
  const hasFilters = isFiltered || songbook.isLoading || songbook.entries.length > 0

  function renderEmptyState() {
    if (songbook.isLoading) {
      return (
        <View accessible role="progressbar" aria-label={t('mobile:loading')}>
          {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
            <SongbookRowSkeleton key={index} />
          ))}
        </View>
      )
    }
    if (songbook.error) return <ErrorState error={songbook.error} onRetry={songbook.refresh} />
    if (!isFiltered) {
      return (
        <StateView
          icon={ListMusic}
          title={t('songbook.emptyTitle')}
          message={t('songbook.empty')}
        />
      )
    }
    return (
      <StateView
        icon={SearchX}
        title={t('songbook.noMatchesTitle')}
        message={t('songbook.noMatches')}
        action={{ label: t('songbook.clearFilters'), onPress: () => setFilter(NO_FILTER) }}
      />
    )
  }

  return (
    <Screen
      headerLeft={<LogoTitle title={t('songbook.title')} />}
      headerRight={
        <IconButton
          icon={CircleUserRound}
          label={t('account.title')}
          onPress={() => navigation.navigate('Account')}
        />
      }
    >
      {hasFilters && <SongbookFilters filter={filter} onChange={setFilter} />}
      <OfflineBanner title={t('offline.title')} message={t('mobile:offline.songbook')} />
      <SongbookList songbook={songbook} emptyState={renderEmptyState()} />
      <NewTranscriptionButton />
      <ScorePagePreloader />
    </Screen>
  )
}
