import {
  colors,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  typography,
  type Colors,
} from '@scorelark/client-core'

const PIXELS_PER_REM = 16

const convertToRem = (pixels: number) => `${pixels / PIXELS_PER_REM}rem`

/** Publishes the shared theme tokens as CSS variables, such as `--color-text-muted`. */
export function applyTheme(root: HTMLElement): void {
  const setVariable = (group: string, token: string, value: string) => {
    const kebabCaseToken = token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)
    root.style.setProperty(`--${group}-${kebabCaseToken}`, value)
  }

  for (const token of Object.keys(colors.light) as (keyof Colors)[]) {
    setVariable('color', token, `light-dark(${colors.light[token]}, ${colors.dark[token]})`)
  }
  for (const [token, { fontWeight, fontSize, lineHeight }] of Object.entries(typography)) {
    const size = `${convertToRem(fontSize)}/${convertToRem(lineHeight)}`
    setVariable('font', token, `${fontWeight} ${size} var(--font-family)`)
  }
  for (const [token, pixels] of Object.entries(spacing)) setVariable('space', token, `${pixels}px`)
  for (const [token, pixels] of Object.entries(radii)) setVariable('radius', token, `${pixels}px`)
  setVariable('size', 'control', `${MIN_TOUCH_TARGET}px`)
}
