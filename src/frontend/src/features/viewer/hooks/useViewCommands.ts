import { useEditor, useSelection, useViewOptions } from '@scorelark/client-core/score'
import { useTranslation } from 'react-i18next'
import type { Command } from '@/features/shortcuts/types'

type ViewCommandName = 'nextView' | 'zoomIn' | 'zoomOut' | 'clearSelection' | 'startEditing'

export function useViewCommands(): Record<ViewCommandName, Command> {
  const { t } = useTranslation(['score', 'browser'])
  const { view, views, setView, zoomIn, zoomOut, canZoomIn, canZoomOut } = useViewOptions()
  const { canEdit, isEditing, startEditing } = useEditor()
  const selection = useSelection()

  function showNextView() {
    const index = views.findIndex((option) => option.value === view)
    setView(views[(index + 1) % views.length].value)
  }

  return {
    nextView: { keys: ['V'], label: t('browser:shortcuts.nextView'), run: showNextView },
    zoomIn: {
      keys: ['+', 'Shift++', '='],
      label: t('views.zoomIn'),
      run: zoomIn,
      isDisabled: !canZoomIn,
    },
    zoomOut: { keys: ['-'], label: t('views.zoomOut'), run: zoomOut, isDisabled: !canZoomOut },
    clearSelection: { keys: ['Escape'], label: t('selection.clear'), run: selection.clear },
    startEditing: {
      keys: ['E'],
      label: t('editor.title'),
      run: startEditing,
      isDisabled: !canEdit || isEditing,
    },
  }
}
