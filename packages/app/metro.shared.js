const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

// The dev server calls this, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {}
  resolvers.promise = new Promise((resolve, reject) => {
    Object.assign(resolvers, { resolve, reject })
  })
  return resolvers
}

/** The Metro settings of an entry point that runs the app's routes. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot)
  config.watchFolders = [path.resolve(__dirname, '../..')]
  // A module runs when it is first used, so a launch pays for Home alone.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  })
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/theme/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}
