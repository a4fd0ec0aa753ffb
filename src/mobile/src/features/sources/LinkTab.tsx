import { buildTitleFromVideo, type VideoLinkForm } from '@scorelark/client-core'
import Link from 'lucide-react-native/icons/link'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Field } from '../../components/Field'
import { IconButton } from '../../components/IconButton'
import { StateView } from '../../components/StateView'
import { useToast } from '../../components/Toast'
import { useServices } from '../../services/ServicesContext'
import { SourceTabLayout, type SourceTabsProps } from './SourceTabLayout'
import { TrimEditor } from './TrimEditor'
import { VideoCard, VideoCardSkeleton } from './VideoCard'

export function LinkTab({ tabs, form }: { tabs: SourceTabsProps; form: VideoLinkForm }) {
  const { t } = useTranslation('mobile')
  const { preview, source } = form
  const selection = preview && source && { source, title: buildTitleFromVideo(preview.title) }
  return (
    <SourceTabLayout tabs={tabs} selection={selection}>
      <LinkField form={form} />
      {form.linkText === '' && (
        <StateView icon={Link} title={t('link.introTitle')} message={t('link.intro')} />
      )}
      {form.isLoadingPreview && <VideoCardSkeleton />}
      {preview && <VideoCard preview={preview} />}
      {preview && <TrimEditor form={form} durationSec={Math.floor(preview.durationSec)} />}
    </SourceTabLayout>
  )
}

function LinkField({ form }: { form: VideoLinkForm }) {
  const { t } = useTranslation(['shared', 'mobile'])
  const { clipboard } = useServices()
  const showToast = useToast()

  async function pasteLink() {
    const text = await clipboard.getText()
    if (text.trim() === '') showToast(t('mobile:link.emptyClipboard'))
    else form.setLinkText(text)
  }

  const pasteButton = (
    <Button isCompact variant="text" label={t('mobile:link.paste')} onPress={pasteLink} />
  )
  const clearButton = (
    <IconButton icon={X} label={t('mobile:link.clear')} onPress={() => form.setLinkText('')} />
  )
  return (
    <Field
      label={t('source.videoLink')}
      placeholder={t('source.videoLinkPlaceholder')}
      value={form.linkText}
      onChangeText={form.setLinkText}
      error={form.linkError}
      hint={form.isLoadingPreview ? t('source.loadingPreview') : undefined}
      trailing={form.linkText === '' ? pasteButton : clearButton}
      autoCapitalize="none"
      autoCorrect={false}
      inputMode="url"
      enterKeyHint="done"
    />
  )
}
