import { useEditor } from '@scorelark/client-core/score'
import { useIsMutating, useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/components/Toaster'
import { flushDraft } from '../utils/draftCommit'

const mutationKey = ['saveEdits']

/** Saves the edits, including text that is still being typed. */
export function useSave(): { save: () => void; isSaving: boolean } {
  const { t } = useTranslation('score')
  const editor = useEditor()

  async function saveEdits() {
    const number = (await flushDraft()) ? await editor.save() : null
    if (number !== null) showToast(t('editor.saved', { number }))
  }

  const { mutate } = useMutation({ mutationKey, mutationFn: saveEdits })
  return { save: () => mutate(), isSaving: useIsMutating({ mutationKey }) > 0 }
}
