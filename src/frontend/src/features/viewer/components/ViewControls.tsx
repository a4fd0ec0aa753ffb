import { useViewOptions } from '@scorelark/client-core/score'
import { ZoomIn, ZoomOut } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { SegmentedControl } from '@/components/SegmentedControl'
import { CommandButton } from '@/features/shortcuts/components/CommandButton'
import { useViewCommands } from '../hooks/useViewCommands'

export function ViewControls() {
  const { t } = useTranslation('score')
  const { view, views, setView } = useViewOptions()
  const commands = useViewCommands()
  return (
    <div className="viewer-header__views">
      <SegmentedControl
        className="grow"
        label={t('views.label')}
        isLabelHidden
        options={views}
        value={view}
        onChange={setView}
      />
      <CommandButton command={commands.zoomOut} icon={ZoomOut} />
      <CommandButton command={commands.zoomIn} icon={ZoomIn} />
    </div>
  )
}
