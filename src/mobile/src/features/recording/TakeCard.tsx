import Mic from 'lucide-react-native/icons/mic'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Dialog } from '../../components/Dialog'
import type { FilePath } from '../../services/files'
import { AudioFileCard } from '../sources/AudioFileCard'
import { useTakeActions } from './useTake'

export function TakeCard({ path }: { path: FilePath }) {
  const { t } = useTranslation('mobile')
  const { discardTake } = useTakeActions()
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <AudioFileCard
        icon={Mic}
        title={t('record.takeTitle')}
        subtitle={t('record.takeHint')}
        path={path}
      />
      <Button
        variant="secondary"
        icon={RotateCcw}
        label={t('record.retake')}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        isDestructive
        title={t('record.retakeTitle')}
        message={t('record.retakeMessage')}
        confirmLabel={t('record.discard')}
        onConfirm={discardTake}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
