const withAndroidFile = require('./with-android-file')

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`

/**
 * Takes INTERNET from Android release builds. `blockedPermissions` would take
 * it from debug builds too, and those load their JavaScript from Metro.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidFile(config, {
    path: 'app/src/release/AndroidManifest.xml',
    contents: RELEASE_MANIFEST,
  })
