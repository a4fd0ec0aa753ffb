import { useSelection } from '@scorelark/client-core/score'
import { ArrowRight } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { Switch } from '@/components/Switch'
import { CommandButton } from '@/features/shortcuts/components/CommandButton'
import { PanelRow, PanelSection } from '@/features/viewer/components/PanelSection'
import { useEditorCommands } from '../hooks/useEditorCommands'

export function UncertainNotes() {
  const { t } = useTranslation('score')
  const { showsUncertain, toggleUncertain, uncertainCount } = useSelection()
  const { nextUncertainNote } = useEditorCommands()
  return (
    <PanelSection>
      <Switch
        label={t('selection.uncertain')}
        isSelected={showsUncertain}
        onChange={toggleUncertain}
      />
      <PanelRow label={t('selection.uncertainCount', { count: uncertainCount })}>
        <CommandButton variant="outline" command={nextUncertainNote} icon={ArrowRight} />
      </PanelRow>
    </PanelSection>
  )
}
