// Builds the phone's WebView page into dist/score/. A page on file:// can load neither modules nor
// sibling files, so it consists of classic scripts.
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { build } from 'vite'

const rootDirectory = join(import.meta.dirname, '..')
const outputDirectory = join(rootDirectory, 'dist/score')

/** Replaces the file in one step, because a running preview may be serving it. */
function writeOutput(name, content) {
  const file = join(outputDirectory, name)
  if (existsSync(file) && readFileSync(file).equals(Buffer.from(content))) return
  const temporaryFile = `${file}.${process.pid}`
  writeFileSync(temporaryFile, content)
  renameSync(temporaryFile, file)
}

/** Returns the files of one classic script, which assigns its exports to the global `globalName`. */
async function bundleScript(entry, globalName) {
  const [{ output }] = await build({
    root: rootDirectory,
    configFile: false,
    logLevel: 'warn',
    build: {
      write: false,
      target: ['chrome90', 'safari15'],
      lib: { entry, formats: ['iife'], name: globalName },
      // Leaves out React, axios and the other libraries of client-core that the page never calls.
      rolldownOptions: {
        checks: { moduleLevelDirective: false },
        treeshake: { moduleSideEffects: (id) => id.endsWith('.css') },
      },
    },
  })
  return output
}

const [pageScript, pageStyles] = await bundleScript('src/page/main.ts', 'scorelark')
const [soundScript] = await bundleScript('src/page/sound.ts', 'scorelarkSoundAssets')

const processorFile = fileURLToPath(
  import.meta.resolve('spessasynth_lib/dist/spessasynth_processor.min.js')
)
const soundBankFile = join(rootDirectory, '../backend/scorelark/audio/soundfont/instruments.sf3')
const soundAssets = {
  // On file://, both engines load an audio worklet only from a data URL.
  processorUrl: `data:text/javascript;base64,${readFileSync(processorFile, 'base64')}`,
  soundBankBase64: readFileSync(soundBankFile, 'base64'),
}

mkdirSync(outputDirectory, { recursive: true })
writeOutput('page.js', pageScript.code)
writeOutput('page.css', pageStyles.source)
writeOutput(
  'sound.js',
  `${soundScript.code}\nObject.assign(scorelarkSoundAssets, ${JSON.stringify(soundAssets)})\n`
)
writeOutput('index.html', readFileSync(join(rootDirectory, 'src/page/index.html')))
