import { Upload } from 'lucide-react'
import { useState, type DragEvent, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StateView } from '@/components/StateView'
import './FileDropArea.css'

interface FileDropAreaProps {
  onDrop: (file: File) => void
  children: ReactNode
}

/** Accepts a file dropped anywhere on `children`. */
export function FileDropArea({ onDrop, children }: FileDropAreaProps) {
  const { t } = useTranslation(['browser', 'shared'])
  const [isDragging, setIsDragging] = useState(false)

  function handleDragOver(event: DragEvent) {
    if (!event.dataTransfer.types.includes('Files')) return
    event.preventDefault()
    setIsDragging(true)
  }

  function handleDragLeave({ currentTarget, relatedTarget }: DragEvent) {
    if (!currentTarget.contains(relatedTarget as Node | null)) setIsDragging(false)
  }

  function handleDrop(event: DragEvent) {
    setIsDragging(false)
    const file = event.dataTransfer.files.item(0)
    if (!file) return
    event.preventDefault()
    onDrop(file)
  }

  return (
    <div onDragOver={handleDragOver} onDragLeave={handleDragLeave} onDrop={handleDrop}>
      {children}
      {isDragging && (
        <div className="file-drop-overlay">
          <StateView
            icon={Upload}
            title={t('source.dropNow')}
            message={t('shared:source.fileLimits')}
          />
        </div>
      )}
    </div>
  )
}
