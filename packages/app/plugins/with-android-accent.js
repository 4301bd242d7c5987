const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins')

const { Colors, Styles } = AndroidConfig
const name = 'colorAccent'

/** @type {(value: string) => Parameters<typeof withAndroidColors>[1]} */
const setAccent = (value) => (mod) => {
  mod.modResults = Colors.assignColorValue(mod.modResults, { name, value })
  return mod
}

/**
 * Colours what Android draws itself, such as the date and time dialogs and the
 * text cursor, which would otherwise be teal.
 * @type {import('expo/config-plugins').ConfigPlugin<{ light: string, dark: string }>}
 */
module.exports = (config, { light, dark }) => {
  const withLight = withAndroidColors(config, setAccent(light))
  const withBoth = withAndroidColorsNight(withLight, setAccent(dark))
  return withAndroidStyles(withBoth, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name,
      value: `@color/${name}`,
    })
    return mod
  })
}
