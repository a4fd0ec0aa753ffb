/** The entry point of sound.js. The build appends the processor and the sound bank to its exports. */
export { WorkletSynthesizer } from 'spessasynth_lib'
