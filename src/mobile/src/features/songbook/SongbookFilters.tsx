import { spacing, STATUS_FILTERS, type SongbookFilter } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { ChipGroup } from '../../components/ChipGroup'
import { SearchField } from '../../components/SearchField'
import { createStyles } from '../../theme'

interface SongbookFiltersProps {
  filter: SongbookFilter
  onChange: (filter: SongbookFilter) => void
}

export function SongbookFilters({ filter, onChange }: SongbookFiltersProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.filters}>
      <View style={styles.inset}>
        <SearchField
          label={t('songbook.search')}
          value={filter.search}
          onChangeText={(search) => onChange({ ...filter, search })}
        />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.inset}
      >
        <ChipGroup
          label={t('songbook.filter')}
          options={STATUS_FILTERS.map((value) => ({
            value,
            label: t(`songbook.filters.${value}`),
          }))}
          value={filter.status}
          onChange={(status) => onChange({ ...filter, status })}
        />
      </ScrollView>
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  filters: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  inset: { paddingHorizontal: spacing.lg },
}))
