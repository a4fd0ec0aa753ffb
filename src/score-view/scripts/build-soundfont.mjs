// Writes the subset of a General MIDI bank that the instrument catalogue uses.
// Usage: node build-soundfont.mjs FluidR3Mono_GM.sf3
import { readFileSync, writeFileSync } from 'node:fs'
import { SoundBankLoader } from 'spessasynth_core'

const engineDirectory = new URL('../../backend/scorelark/', import.meta.url)
const catalogue = readFileSync(new URL('domain/instruments.toml', engineDirectory), 'utf8')
const programs = [...catalogue.matchAll(/^midi_program = (\d+)$/gm)].map((match) =>
  Number(match[1])
)

const bank = SoundBankLoader.fromArrayBuffer(new Uint8Array(readFileSync(process.argv[2])).buffer)
for (const preset of [...bank.presets]) {
  const isUsed = preset.isGMGSDrum
    ? preset.program === 0
    : preset.bankMSB === 0 && programs.includes(preset.program)
  if (!isUsed) bank.deletePreset(preset)
}
bank.removeUnusedElements()
writeFileSync(
  new URL('audio/soundfont/instruments.sf3', engineDirectory),
  Buffer.from(await bank.writeSF3())
)
