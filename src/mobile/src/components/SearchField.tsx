import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { Field } from './Field'
import { IconButton } from './IconButton'

interface SearchFieldProps {
  label: string
  value: string
  onChangeText: (text: string) => void
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation()
  return (
    <Field
      label={label}
      isLabelHidden
      icon={Search}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton icon={X} label={t('songbook.clearSearch')} onPress={() => onChangeText('')} />
        )
      }
    />
  )
}
