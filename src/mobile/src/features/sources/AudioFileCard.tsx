import { Card } from '../../components/Card'
import { Summary, type SummaryProps } from '../../components/Summary'
import type { FilePath } from '../../services/files'
import { AudioPreview } from '../audio-preview/AudioPreview'

export function AudioFileCard({ path, ...summaryProps }: SummaryProps & { path: FilePath }) {
  return (
    <Card>
      <Summary {...summaryProps} />
      <AudioPreview key={path} path={path} />
    </Card>
  )
}
