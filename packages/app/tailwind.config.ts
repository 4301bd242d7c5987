import { join } from 'node:path'
import defaults from 'tailwindcss/defaultTheme'
import plugin from 'tailwindcss/plugin'
import { COLUMN_WIDTH, FONTS, PALETTES } from './src/theme/tokens'

const mapEntries = (object, map) =>
  Object.fromEntries(Object.entries(object).map(map))

const variables = (palette) =>
  mapEntries(palette, ([name, value]) => [`--${name}`, value])

const spacingAs = (write) =>
  mapEntries({ ...defaults.spacing, 38: '9.5rem' }, ([step, size]) => [
    step,
    size.endsWith('rem') ? write(Number.parseFloat(size) * 16, size) : size,
  ])

// In a browser as on a phone, larger text doesn't widen the space around it.
const space = spacingAs((points) => `${points}px`)

// It does make rows wrap sooner. A phone's rem is fixed, so it can't say that.
const isPhone = (process.env.NATIVEWIND_OS ?? 'web') !== 'web'
const basis = spacingAs((points, rem) =>
  isPhone ? `fontScale(${points})` : rem
)

export default {
  content: [join(__dirname, '{app,src}/**/*.{ts,tsx}').replaceAll('\\', '/')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font of its own, so `font-bold` names a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(PALETTES.light, ([name]) => [name, `var(--${name})`]),
    },
    extend: {
      padding: space,
      gap: space,
      flexBasis: basis,
      fontFamily: mapEntries(FONTS, ([weight, family]) => [weight, [family]]),
      borderRadius: {
        field: '24px',
        card: '28px',
        sheet: '32px',
        dialog: '40px',
      },
      maxWidth: { column: `${COLUMN_WIDTH}px` },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(PALETTES.light),
        '.dark:root': variables(PALETTES.dark),
      })
    ),
  ],
}
