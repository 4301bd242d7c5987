const light = {
  page: '#F8FAF8',
  card: '#FFFFFF',
  tint: '#F0F5F0',
  fill: '#80AC53',
  'on-fill': '#16210C',
  accent: '#456B24',
  ink: '#1A1A1A',
  secondary: '#4A5568',
  muted: '#5F6B5C',
  line: '#E5E7EB',
  outline: '#7F8B7B',
  green: '#456B24',
  'green-soft': '#DCECCB',
  amber: '#92400E',
  'amber-soft': '#FEF3C7',
  'amber-mark': '#D97706',
  red: '#B42318',
  'red-soft': '#FEE4E2',
  'curve-blue': '#2563A8',
  'curve-violet': '#7E3FB3',
  canopy: '#2F4420',
  'canopy-leaf': '#5E8737',
  night: '#000000',
  'on-night': '#FFFFFF',
  scrim: '#00000080',
}

export type ColorName = keyof typeof light
type Palette = Record<ColorName, string>

const dark: Palette = {
  ...light,
  page: '#1A1A1A',
  card: '#252A1F',
  tint: '#2D3728',
  accent: '#9BC76D',
  ink: '#FFFFFF',
  secondary: '#D1D5DB',
  muted: '#A9B3A2',
  line: '#3A4433',
  green: '#9BC76D',
  'green-soft': '#374429',
  amber: '#FBBF24',
  'amber-soft': '#4A3D1B',
  'amber-mark': '#FBBF24',
  red: '#FCA5A5',
  'red-soft': '#4D2F26',
  'curve-blue': '#8CC4F2',
  'curve-violet': '#D0B3F5',
}

/** Every colour of the app. Classes (`bg-card`) and colour props both read it. */
export const PALETTES = { light, dark }

export const FONTS = {
  regular: 'SpaceGrotesk_400Regular',
  semibold: 'SpaceGrotesk_600SemiBold',
  bold: 'SpaceGrotesk_700Bold',
}

export const CARD_SHADOW = { boxShadow: '0 4px 16px rgba(22, 33, 12, 0.07)' }
export const FLOATING_SHADOW = { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)' }

/** The width of the centred column in a wide window. */
export const COLUMN_WIDTH = 640
