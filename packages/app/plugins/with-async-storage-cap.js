const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

/**
 * Raises the cap on AsyncStorage's Android database, whose 6 MB a long diary
 * outgrows. It is only a limit: no space is reserved.
 * @type {import('expo/config-plugins').ConfigPlugin<{ megabytes: number }>}
 */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes)
    )
    return mod
  })
