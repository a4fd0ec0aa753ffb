import {
  MAX_ZOOM,
  MIN_ZOOM,
  useMixer,
  useViewOptions,
  ZOOM_STEP,
} from '@scorelark/client-core/score'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { BottomSheet } from '../../components/BottomSheet'
import { List } from '../../components/List'
import { Stepper } from '../../components/Stepper'
import { PartRow } from './PartRow'
import type { SheetProps } from './SheetProps'

export function PartsSheet(props: SheetProps) {
  const { t } = useTranslation('score')
  const parts = useMixer()
  const { zoom, setZoom } = useViewOptions()
  return (
    <BottomSheet title={t('mixer.title')} {...props}>
      <List>
        {parts.map((part) => (
          <PartRow key={part.id} part={part} />
        ))}
      </List>
      {parts.length > 1 && (
        <AppText variant="secondary" color="textMuted">
          {t('mixer.hint')}
        </AppText>
      )}
      <Stepper
        label={t('views.zoom')}
        value={zoom}
        valueText={t('percent', { value: Math.round(100 * zoom) })}
        min={MIN_ZOOM}
        max={MAX_ZOOM}
        step={ZOOM_STEP}
        onChange={setZoom}
      />
    </BottomSheet>
  )
}
