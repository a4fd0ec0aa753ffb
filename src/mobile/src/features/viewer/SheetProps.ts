export interface SheetProps {
  isVisible: boolean
  onClose: () => void
}
