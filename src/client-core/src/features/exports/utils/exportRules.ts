import type {
  Account,
  ExportFormat,
  MidiTiming,
  PaperSize,
  Transcription,
} from '../../../api/types'

export const EXPORT_FORMATS: readonly ExportFormat[] = ['pdf', 'midi', 'musicxml', 'guitarpro']
export const PAPER_SIZES: readonly PaperSize[] = ['a4', 'letter']
export const MIDI_TIMINGS: readonly MidiTiming[] = ['quantized', 'performed']

/** Upgrading does not convert a demo, which must be transcribed again in full. */
export function getExportAccess(
  account: Pick<Account, 'plan'>,
  transcription: Pick<Transcription, 'isDemo'>
): 'allowed' | 'needsPro' | 'needsRerun' {
  if (account.plan !== 'pro') return 'needsPro'
  return transcription.isDemo ? 'needsRerun' : 'allowed'
}
