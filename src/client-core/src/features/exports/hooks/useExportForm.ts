import { useMemo, useState } from 'react'
import type { ExportRequest } from '../../../api/types'

export interface ExportForm {
  /** Keeps its identity until an option changes. `partIds` is in score order. */
  request: Required<ExportRequest>
  /** False when every part is deselected, which the server would read as all parts. */
  hasParts: boolean
  setOptions(options: Partial<ExportRequest>): void
  togglePart(partId: string): void
}

/** The options of an export. `parts` are those of the current revision, and start all selected. */
export function useExportForm(
  transcriptionId: string,
  parts: readonly { id: string }[]
): ExportForm {
  const [changes, setChanges] = useState<Partial<ExportRequest>>({})
  const request = useMemo<Required<ExportRequest>>(
    () => ({
      transcriptionId,
      format: 'pdf',
      paperSize: 'a4',
      midiTiming: 'quantized',
      ...changes,
      partIds: parts.map((part) => part.id).filter((id) => changes.partIds?.includes(id) ?? true),
    }),
    [transcriptionId, parts, changes]
  )
  const { partIds } = request
  const setOptions = (options: Partial<ExportRequest>) => setChanges({ ...changes, ...options })

  function togglePart(partId: string) {
    const otherIds = partIds.filter((id) => id !== partId)
    setOptions({ partIds: partIds.includes(partId) ? otherIds : [...otherIds, partId] })
  }

  return { request, hasParts: partIds.length > 0, setOptions, togglePart }
}
