import { groupInstruments, useInstruments, type SettingsForm } from '@scorelark/client-core'
import { useState, type ReactElement } from 'react'
import { Autocomplete, MenuTrigger, Popover } from 'react-aria-components'
import { useTranslation } from 'react-i18next'
import { OptionMenu } from '@/components/OptionMenu'
import { SearchField } from '@/components/SearchField'
import { LoadingState } from '@/components/Spinner'
import { ErrorState } from '@/components/StateView'
import './InstrumentMenu.css'

function EmptyCatalogue({ search }: { search: string }) {
  const { t } = useTranslation(['shared', 'browser'])
  const { data, error, refetch } = useInstruments()
  if (data) return <p className="popover__hint">{t('settings.noInstruments', { search })}</p>
  if (!error) return <LoadingState />
  return <ErrorState title={t('browser:instrumentsFailed')} error={error} onRetry={refetch} />
}

function InstrumentSearch({ form }: { form: SettingsForm }) {
  const { t } = useTranslation()
  const [search, setSearch] = useState('')
  const groups = groupInstruments(form.instruments, search).map(({ title, instruments }) => ({
    title,
    options: instruments.map(({ code, name }) => ({
      id: code,
      label: name,
      isSelected: form.values.requestedInstruments.includes(code),
      select: () => form.toggleInstrument(code),
    })),
  }))

  return (
    <Autocomplete inputValue={search} onInputChange={setSearch}>
      <SearchField label={t('settings.searchInstruments')} autoFocus />
      <OptionMenu
        groups={groups}
        selectionMode={form.rules.isSingleChoice ? 'single' : 'multiple'}
      />
      {groups.length === 0 && <EmptyCatalogue search={search} />}
    </Autocomplete>
  )
}

/** A searchable list of the mode's instruments, opened by the button in `children`. */
export function InstrumentMenu({ form, children }: { form: SettingsForm; children: ReactElement }) {
  return (
    <MenuTrigger>
      {children}
      <Popover className="popover instrument-menu" offset={4}>
        <InstrumentSearch form={form} />
      </Popover>
    </MenuTrigger>
  )
}
