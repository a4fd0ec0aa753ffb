import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BottomSheet } from './BottomSheet'
import { IconButton } from './IconButton'
import { List } from './List'
import { ListRow, type ListRowProps } from './ListRow'

export type MenuItem = ListRowProps & { onPress: () => void }

/** A "More actions" button. An item runs once the sheet has closed, so it may open another modal. */
export function Menu({ title, items }: { title: string; items: MenuItem[] }) {
  const { t } = useTranslation()
  const [state, setState] = useState<{ isOpen: boolean; selectedItem?: MenuItem }>({
    isOpen: false,
  })
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('actions.more')}
        onPress={() => setState({ isOpen: true })}
      />
      <BottomSheet
        isVisible={state.isOpen}
        title={title}
        onClose={() => setState({ ...state, isOpen: false })}
        onClosed={state.selectedItem?.onPress}
      >
        <List>
          {items.map((item) => (
            <ListRow
              key={item.title}
              {...item}
              onPress={() => setState({ isOpen: false, selectedItem: item })}
            />
          ))}
        </List>
      </BottomSheet>
    </>
  )
}
