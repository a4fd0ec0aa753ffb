// The checks of a release build that need no platform SDK.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'

const PLATFORMS = ['android', 'ios']
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}
const BILLING_SPEC_FILE_NAMES = { android: 'NativeStoreBillingSpec.java', ios: 'ScorelarkSpecs.h' }
const BYTES_PER_MEGABYTE = 1024 * 1024

const require = createRequire(import.meta.url)
const appDirectory = path.dirname(import.meta.dirname)
const outputDirectory = path.join(appDirectory, 'build')
// These bundles are never shipped, so a reserved domain can stand in for the release address.
const apiUrl = process.env.SCORELARK_API_URL ?? 'https://scorelark.example'

function resolvePackageFile(packageName, ...segments) {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), ...segments)
}

function runReactNative(...commandArguments) {
  const cliFile = resolvePackageFile('react-native', 'cli.js')
  return execFileSync(process.execPath, [cliFile, ...commandArguments], {
    cwd: appDirectory,
    env: { ...process.env, SCORELARK_API_URL: apiUrl },
    encoding: 'utf8',
  })
}

function checkAutolinking() {
  const { dependencies: linkedLibraries } = JSON.parse(runReactNative('config'))
  const nativeLibraryNames = Object.keys(require('../package.json').dependencies).filter((name) =>
    name.includes('react-native-')
  )
  for (const name of nativeLibraryNames) {
    for (const platform of PLATFORMS) {
      assert(linkedLibraries[name]?.platforms[platform], `${name} is not autolinked on ${platform}`)
    }
  }
  console.log(`autolinking: ${nativeLibraryNames.length} libraries on both platforms`)
}

function checkCodegen(platform) {
  const codegenDirectory = path.join(outputDirectory, platform, 'codegen')
  runReactNative('codegen', '--platform', platform, '--outputPath', codegenDirectory)
  const specFileName = BILLING_SPEC_FILE_NAMES[platform]
  const generatedFiles = readdirSync(codegenDirectory, { recursive: true })
  assert(
    generatedFiles.some((file) => file.endsWith(specFileName)),
    `codegen wrote no ${specFileName}`
  )
  console.log(`${platform}: codegen passed`)
}

function buildBundle(platform, bundleFile) {
  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    '--minify': 'false',
    '--bundle-output': bundleFile,
    '--assets-dest': path.dirname(bundleFile),
    '--sourcemap-output': `${bundleFile}.map`,
  }
  runReactNative('bundle', ...Object.entries(options).flat())
}

function checkBundleContent(bundleFile) {
  const { sources } = JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8'))
  const findSources = (directory) =>
    sources.filter((source) => source.startsWith(path.join(appDirectory, directory, path.sep)))
  assert.notDeepEqual(findSources('src/services/native'), [], 'The bundle has no native adapter')
  assert.deepEqual(findSources('dev'), [], 'The bundle contains modules from dev/')
  assert(readFileSync(bundleFile, 'utf8').includes(apiUrl), `The bundle lacks apiUrl=${apiUrl}`)
}

function compileBytecode(platform, bundleFile) {
  const hermescFile = resolvePackageFile(
    'hermes-compiler',
    'hermesc',
    HERMESC_PATHS[process.platform]
  )
  const bytecodeFile = `${bundleFile}.hbc`
  execFileSync(hermescFile, ['-O', '-w', '-emit-binary', '-out', bytecodeFile, bundleFile])
  const sizeMegabytes = statSync(bytecodeFile).size / BYTES_PER_MEGABYTE
  console.log(`${platform}: ${sizeMegabytes.toFixed(1)} MB of Hermes bytecode, nothing from dev/`)
}

rmSync(outputDirectory, { recursive: true, force: true })
checkAutolinking()
for (const platform of PLATFORMS) {
  const bundleFile = path.join(outputDirectory, platform, 'index.bundle')
  mkdirSync(path.dirname(bundleFile), { recursive: true })
  checkCodegen(platform)
  buildBundle(platform, bundleFile)
  checkBundleContent(bundleFile)
  compileBytecode(platform, bundleFile)
}
