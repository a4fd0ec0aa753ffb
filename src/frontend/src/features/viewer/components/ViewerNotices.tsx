import { useEditor, useTransport, useViewOptions } from '@scorelark/client-core/score'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'

/** What has gone wrong in the editor, the player or the notation. */
export function ViewerNotices() {
  const { t } = useTranslation(['score', 'shared'])
  const { notice, dismissNotice } = useEditor()
  const { error: playerError, dismissError } = useTransport()
  const { notationError, retryNotation } = useViewOptions()

  return (
    <>
      {notice && (
        <Banner
          tone={notice.tone}
          isFullWidth
          action={{ label: t('editor.dismiss'), onPress: dismissNotice }}
        >
          {notice.message}
        </Banner>
      )}
      {playerError && (
        <Banner
          tone="danger"
          isFullWidth
          action={{ label: t('editor.dismiss'), onPress: dismissError }}
        >
          {playerError}
        </Banner>
      )}
      {notationError && (
        <Banner
          tone="danger"
          isFullWidth
          action={{ label: t('shared:actions.tryAgain'), onPress: retryNotation }}
        >
          {notationError}
        </Banner>
      )}
    </>
  )
}
