const { withAndroidManifest } = require('expo/config-plugins')

// The image picker's camera needs it up to Android 9; libraries ask up to 12.
const LEGACY_STORAGE = {
  'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
  'android:maxSdkVersion': '28',
  'tools:replace': 'android:maxSdkVersion',
}

// CAMERA implies these, which would hide the app from devices without them.
const OPTIONAL_HARDWARE = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
].map((name) => ({
  'android:name': name,
  'android:required': /** @type {const} */ ('false'),
}))

/**
 * @template {{ 'android:name': string }} Attributes
 * @param {{ $: Attributes }[] | undefined} elements
 * @param {Attributes[]} replacements
 */
const replaceByName = (elements, replacements) => {
  const names = replacements.map(($) => $['android:name'])
  return [
    ...(elements ?? []).filter(({ $ }) => !names.includes($['android:name'])),
    ...replacements.map(($) => ({ $ })),
  ]
}

/**
 * Asks Android for no more than taking a photo needs.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults
    manifest['uses-permission'] = replaceByName(manifest['uses-permission'], [
      LEGACY_STORAGE,
    ])
    manifest['uses-feature'] = replaceByName(
      manifest['uses-feature'],
      OPTIONAL_HARDWARE
    )
    return mod
  })
