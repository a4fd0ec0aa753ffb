import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query'
import { useId } from 'react'
import { formatDate } from '../../utils/format'
import { createEditorState } from '../editor/reducer'
import { t } from '../text'
import type { Revision } from '../types'
import { useScoreSession, useScoreState } from './useScoreSession'

export interface RevisionHistory {
  /** Newest first. */
  entries: { number: number; title: string; detail: string; isCurrent: boolean }[]
  isLoading: boolean
  error: Error | null
  /** Saves a copy of the revision with the given number, and replaces any unsaved edits. */
  restore: UseMutationResult<Revision, Error, number>
}

export function useRevisionHistory(): RevisionHistory {
  const { api, loader } = useScoreSession()
  const savedNumber = useScoreState((state) => state.editor.base.number)
  const {
    data = [],
    isLoading,
    error,
  } = useQuery({
    queryKey: ['revisions', useId(), savedNumber],
    queryFn: () => api.listRevisions(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
  const restore = useMutation({
    mutationFn: (number: number) => api.restoreRevision(number),
    onSuccess: (revision) => loader.setBase(createEditorState(revision)),
  })
  const entries = data.map(({ number, createdAt, createdBy }, index) => ({
    number,
    title: t('history.revision', { number }),
    detail: t(`history.${createdBy}`, { date: formatDate(createdAt) }),
    isCurrent: index === 0,
  }))
  return { entries, isLoading, error, restore }
}
