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

// In a browser a module runs when it is first used, so a launch pays for Home
// alone. That changes the order of side effects, which only the browser tests
// can vouch for, so phones keep Expo's default.
const getTransformOptions = async (_entries, { platform }) => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: platform === 'web',
    // Skia imports the last of these for its side effect only.
    nonInlinedRequires: [
      'react',
      'react/jsx-runtime',
      '../specs/NativeSkiaModule',
    ],
  },
})

/** The Metro settings of an entry point that runs the app's routes. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot)
  config.watchFolders = [path.resolve(__dirname, '../..')]
  config.transformer.getTransformOptions = getTransformOptions
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/theme/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}
