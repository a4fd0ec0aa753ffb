import { Search, X } from 'lucide-react'
import { SearchField as AriaSearchField, Input, type SearchFieldProps } from 'react-aria-components'
import { useTranslation } from 'react-i18next'
import { IconButton } from './IconButton'
import './Field.css'

export function SearchField({ label, ...props }: SearchFieldProps & { label: string }) {
  const { t } = useTranslation()
  return (
    <AriaSearchField {...props} className="field" aria-label={label}>
      {({ isEmpty }) => (
        <div className="field__control">
          <Search size={18} />
          <Input placeholder={label} />
          {!isEmpty && <IconButton icon={X} label={t('songbook.clearSearch')} />}
        </div>
      )}
    </AriaSearchField>
  )
}
