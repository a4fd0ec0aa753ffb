export interface EntryDialogProps {
  entry: { id: string; title: string }
  isVisible: boolean
  onClose: () => void
}
