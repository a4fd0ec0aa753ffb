import type { ExportForm } from '@scorelark/client-core'
import { useMixer } from '@scorelark/client-core/score'
import { useTranslation } from 'react-i18next'
import { ChoiceRow } from '../../components/ChoiceRow'
import { FieldError } from '../../components/FieldError'
import { List } from '../../components/List'
import { Section } from '../../components/Section'
import { PartSwatch } from '../viewer/PartSwatch'

export function PartPicker({ form }: { form: ExportForm }) {
  const { t } = useTranslation()
  const parts = useMixer()
  const { partIds } = form.request
  const hasAllParts = partIds.length === parts.length
  return (
    <Section title={t('export.parts')}>
      <List>
        <ChoiceRow
          role="checkbox"
          title={t('export.allParts')}
          isChecked={hasAllParts}
          onPress={() => form.setOptions({ partIds: hasAllParts ? [] : parts.map(({ id }) => id) })}
        />
        {parts.map(({ id, name, color }) => (
          <ChoiceRow
            key={id}
            role="checkbox"
            title={name}
            leading={<PartSwatch color={color} />}
            isChecked={partIds.includes(id)}
            onPress={() => form.togglePart(id)}
          />
        ))}
      </List>
      <FieldError message={form.hasParts ? null : t('export.noParts')} />
    </Section>
  )
}
