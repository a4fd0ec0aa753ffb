import { radii } from '@scorelark/client-core'
import { useMutation } from '@tanstack/react-query'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, View } from 'react-native'
import { Banner } from '../../components/Banner'
import { Section } from '../../components/Section'
import { Skeleton } from '../../components/Skeleton'
import { useServices } from '../../services/ServicesContext'
import { createStyles } from '../../theme'
import { ScorePreview } from '../viewer/ScorePreview'

const PREVIEW_HEIGHT = 260

/** Draws the notation, then replaces its WebView by a capture. If the capture fails, the WebView stays. */
export function PdfPreview({ partIds }: { partIds: string[] }) {
  const { t } = useTranslation('mobile')
  const styles = useStyles()
  const { viewCapture } = useServices()
  const pageRef = useRef<View>(null)
  const [hasFailed, setHasFailed] = useState(false)
  const capture = useMutation({ mutationFn: viewCapture.captureDataUri })

  if (hasFailed) return <Banner tone="warning" message={t('export.previewFailed')} />
  return (
    <Section title={t('export.preview')} hint={t('export.previewHint')}>
      <View style={styles.frame}>
        {capture.data ? (
          <Image
            accessible
            aria-label={t('export.previewImage')}
            source={{ uri: capture.data }}
            style={styles.page}
          />
        ) : (
          // Android captures a WebView only through a parent that is not collapsed.
          <View ref={pageRef} collapsable={false} aria-hidden style={styles.page}>
            <ScorePreview
              partIds={partIds}
              onRendered={() => pageRef.current && capture.mutate(pageRef.current)}
              onError={() => setHasFailed(true)}
            />
          </View>
        )}
        {capture.isIdle && (
          <View style={StyleSheet.absoluteFill}>
            <Skeleton height="100%" />
          </View>
        )}
      </View>
    </Section>
  )
}

const useStyles = createStyles((colors) => ({
  frame: {
    height: PREVIEW_HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
  page: { flex: 1, backgroundColor: colors.paper },
}))
