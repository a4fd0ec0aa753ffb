import { useIsOnline } from '@scorelark/client-core'
import { Upload } from 'lucide-react'
import type { ReactNode } from 'react'
import { useDropzone } from 'react-dropzone'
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
  const { getRootProps, isDragActive } = useDropzone({
    disabled: !useIsOnline(),
    noClick: true,
    noKeyboard: true,
    onDropAccepted: ([file]) => onDrop(file),
  })
  const { onDragEnter, onDragOver, onDragLeave, onDrop: handleDrop } = getRootProps()

  return (
    <div
      onDragEnter={onDragEnter}
      onDragOver={onDragOver}
      onDragLeave={onDragLeave}
      onDrop={handleDrop}
    >
      {children}
      {isDragActive && (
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
