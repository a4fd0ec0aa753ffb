import { useRevisionHistory } from '@scorelark/client-core/score'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { BottomSheet } from '../../components/BottomSheet'
import { Button } from '../../components/Button'
import { ErrorBanner } from '../../components/ErrorBanner'
import { List } from '../../components/List'
import { ListRow } from '../../components/ListRow'
import { Skeleton } from '../../components/Skeleton'
import { useToast } from '../../components/Toast'
import type { SheetProps } from './SheetProps'

export function HistorySheet(props: SheetProps) {
  const { t } = useTranslation('score')
  return (
    <BottomSheet title={t('history.title')} {...props}>
      <AppText variant="secondary" color="textMuted">
        {t('history.hint')}
      </AppText>
      <RevisionList onRestored={props.onClose} />
    </BottomSheet>
  )
}

function RevisionList({ onRestored }: { onRestored: () => void }) {
  const { t } = useTranslation('score')
  const showToast = useToast()
  const { entries, isLoading, error, restore } = useRevisionHistory()
  if (isLoading) return <Skeleton width="100%" height={64} />
  if (error) return <ErrorBanner error={error} />

  function restoreRevision(number: number) {
    restore.mutate(number, {
      onSuccess() {
        showToast(t('history.restored', { number }))
        onRestored()
      },
    })
  }

  const currentLabel = (
    <AppText variant="secondaryStrong" color="textMuted">
      {t('history.current')}
    </AppText>
  )
  const renderRestoreButton = (number: number) => (
    <Button
      isCompact
      variant="secondary"
      label={t('history.restore')}
      isLoading={restore.isPending && restore.variables === number}
      onPress={() => restoreRevision(number)}
    />
  )
  return (
    <>
      <ErrorBanner error={restore.error} />
      <List>
        {entries.map(({ number, title, detail, isCurrent }) => (
          <ListRow
            key={number}
            title={title}
            subtitle={detail}
            trailing={isCurrent ? currentLabel : renderRestoreButton(number)}
          />
        ))}
      </List>
    </>
  )
}
