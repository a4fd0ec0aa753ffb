import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { Icon } from './Icon'
import { ListRow, type ListRowProps } from './ListRow'

/** A row that opens a sheet or another screen. */
export function LinkRow(rowProps: Omit<ListRowProps, 'trailing'>) {
  return <ListRow {...rowProps} trailing={<Icon icon={ChevronRight} color="textMuted" />} />
}
