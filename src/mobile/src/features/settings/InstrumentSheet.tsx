import {
  familyColors,
  groupInstruments,
  useInstruments,
  type SettingsForm,
} from '@scorelark/client-core'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BottomSheet } from '../../components/BottomSheet'
import { Button } from '../../components/Button'
import { ChoiceRow } from '../../components/ChoiceRow'
import { ErrorState } from '../../components/ErrorState'
import { List } from '../../components/List'
import { SearchField } from '../../components/SearchField'
import { Section } from '../../components/Section'
import { Skeleton } from '../../components/Skeleton'
import { StateView } from '../../components/StateView'
import { PartSwatch } from '../viewer/PartSwatch'

interface InstrumentSheetProps {
  form: SettingsForm
  isVisible: boolean
  onClose: () => void
}

export function InstrumentSheet({ form, isVisible, onClose }: InstrumentSheetProps) {
  const { t } = useTranslation()
  const [search, setSearch] = useState('')
  const { isSingleChoice } = form.rules

  function selectInstrument(code: string) {
    form.toggleInstrument(code)
    if (isSingleChoice) onClose()
  }

  return (
    <BottomSheet
      isFullHeight
      isVisible={isVisible}
      title={t(isSingleChoice ? 'settings.chooseInstrument' : 'settings.instruments')}
      onClose={onClose}
      onClosed={() => setSearch('')}
      toolbar={
        <SearchField
          label={t('settings.searchInstruments')}
          value={search}
          onChangeText={setSearch}
        />
      }
      footer={!isSingleChoice && <Button label={t('actions.done')} onPress={onClose} />}
    >
      <InstrumentGroups form={form} search={search} onSelect={selectInstrument} />
    </BottomSheet>
  )
}

interface InstrumentGroupsProps {
  form: SettingsForm
  search: string
  onSelect: (code: string) => void
}

function InstrumentGroups({ form, search, onSelect }: InstrumentGroupsProps) {
  const { t } = useTranslation()
  const catalogue = useInstruments()
  if (catalogue.isPending) return <Skeleton height={320} />
  if (!catalogue.data) return <ErrorState error={catalogue.error} onRetry={catalogue.refetch} />

  const groups = groupInstruments(form.instruments, search)
  if (groups.length === 0)
    return <StateView icon={SearchX} title={t('settings.noInstruments', { search })} />
  return groups.map(({ family, title, instruments }) => (
    <Section key={family} title={title}>
      <List>
        {instruments.map(({ code, name }) => (
          <ChoiceRow
            key={code}
            role={form.rules.isSingleChoice ? 'radio' : 'checkbox'}
            title={name}
            leading={<PartSwatch color={familyColors[family]} />}
            isChecked={form.values.requestedInstruments.includes(code)}
            onPress={() => onSelect(code)}
          />
        ))}
      </List>
    </Section>
  ))
}
