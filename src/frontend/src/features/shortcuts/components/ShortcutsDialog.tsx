import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/Dialog'
import type { Command } from '../types'
import { formatShortcut } from '../utils/formatShortcut'
import './ShortcutsDialog.css'

interface ShortcutsDialogProps {
  groups: { title: string; commands: Command[] }[]
  onClose: () => void
}

export function ShortcutsDialog({ groups, onClose }: ShortcutsDialogProps) {
  const { t } = useTranslation('browser')
  return (
    <Dialog title={t('shortcuts.title')} size="medium" onClose={onClose}>
      <div className="shortcut-groups">
        {groups.map(({ title, commands }) => (
          <section key={title}>
            <h3 className="field__label">{title}</h3>
            <dl>
              {commands.map(({ label, keys }) => (
                <div key={label} className="row">
                  <dt className="muted grow">{label}</dt>
                  <dd className="row">
                    <kbd>{formatShortcut(keys[0])}</kbd>
                  </dd>
                </div>
              ))}
            </dl>
          </section>
        ))}
      </div>
    </Dialog>
  )
}
