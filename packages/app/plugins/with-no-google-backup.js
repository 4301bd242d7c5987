const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')
const withAndroidFile = require('./with-android-file')

const RULES_NAME = 'data_extraction_rules'

// Android walks each domain on its own: excluding `root` doesn't cover the rest.
const DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
]

// A section without rules copies everything but the caches.
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${DOMAINS.map((domain) => `    <exclude domain="${domain}" path="."/>`).join('\n')}
  </cloud-backup>
  <device-transfer/>
</data-extraction-rules>
`

/**
 * Keeps the diary out of Google's backup on Android 12 and later, while a direct
 * phone-to-phone transfer still carries it. Earlier versions read only
 * `allowBackup` in app.json.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  const withRules = withAndroidFile(config, {
    path: `app/src/main/res/xml/${RULES_NAME}.xml`,
    contents: RULES,
  })
  return withAndroidManifest(withRules, (mod) => {
    const app = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    app.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`
    return mod
  })
}
