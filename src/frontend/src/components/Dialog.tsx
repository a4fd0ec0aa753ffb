import { X } from 'lucide-react'
import type { ReactNode } from 'react'
import { Dialog as AriaDialog, Heading, Modal, ModalOverlay } from 'react-aria-components'
import { useTranslation } from 'react-i18next'
import { IconButton } from './IconButton'
import './Dialog.css'

interface DialogProps {
  title: string
  role?: 'dialog' | 'alertdialog'
  size?: 'small' | 'medium' | 'large'
  onClose: () => void
  children: ReactNode
}

/** A modal that is open while it is mounted. On a narrow screen it is a bottom sheet. */
export function Dialog({ title, role, size = 'small', onClose, children }: DialogProps) {
  const { t } = useTranslation()
  return (
    <ModalOverlay className="dialog-overlay" isOpen isDismissable onOpenChange={onClose}>
      <Modal className={`dialog dialog--${size}`}>
        <AriaDialog role={role} className="dialog__content stack">
          <div className="dialog__header">
            <Heading slot="title">{title}</Heading>
            <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
          </div>
          {children}
        </AriaDialog>
      </Modal>
    </ModalOverlay>
  )
}

export function DialogActions({ children }: { children: ReactNode }) {
  return <div className="dialog__actions">{children}</div>
}
