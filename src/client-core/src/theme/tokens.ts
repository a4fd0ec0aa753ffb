const light = {
  background: '#F6F8F8',
  surface: '#FFFFFF',
  border: '#DCE3E3',
  borderStrong: '#7C8C8C',
  text: '#142222',
  textMuted: '#566666',
  primary: '#0B6E6E',
  primaryTint: '#E2F1F0',
  onPrimary: '#FFFFFF',
  info: '#1D5AA6',
  infoTint: '#E7F0FB',
  warning: '#845000',
  warningTint: '#FDF2DC',
  danger: '#BE2424',
  dangerTint: '#FDEAEA',
  success: '#1B6E3C',
  successTint: '#E4F4E9',
  /** Covers the screen behind a sheet or a dialog. */
  overlay: 'rgba(15, 23, 23, 0.45)',
  /** The ground of notation, which is black on white in both schemes. */
  paper: '#FFFFFF',
}

export type Colors = typeof light

const dark: Colors = {
  background: '#0F1717',
  surface: '#182323',
  border: '#2E3D3D',
  borderStrong: '#748686',
  text: '#ECF2F2',
  textMuted: '#A3B3B3',
  primary: '#5CC8C2',
  primaryTint: '#163636',
  onPrimary: '#062626',
  info: '#9CC4F5',
  infoTint: '#172A42',
  warning: '#F2C46B',
  warningTint: '#382B10',
  danger: '#FF9C94',
  dangerTint: '#3F1C1A',
  success: '#82D6A0',
  successTint: '#15321F',
  overlay: 'rgba(0, 0, 0, 0.6)',
  paper: light.paper,
}

export const colors = { light, dark }

export const familyColors = {
  keys: '#3B78D8',
  guitar: '#D9691F',
  bass: '#8A63D2',
  voice: '#D6487E',
  drums: '#6F7F8C',
  strings: '#B5573E',
  woodwind: '#3A9457',
  brass: '#AD8500',
} as const

export const typography = {
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const radii = { control: 8, card: 12 } as const

export const MIN_TOUCH_TARGET = 44
