const { createHash } = require('node:crypto')
const { readFileSync } = require('node:fs')
const { relative, sep } = require('node:path')

/** Libraries that need React Native's Babel preset: Flow, JSX or worklets. */
const NATIVE =
  'react-native|@react-native|expo|@expo|@shopify|nativewind|sonner-native|standard-navigation'
/** Libraries that are plain ES modules, which esbuild converts far faster. */
const PLAIN = 'effect|d3-|internmap|uuid|@formatjs|fflate|minisearch'

const APP_BABEL = require.resolve('../../packages/app/babel.config.js')
const TOOLING = [
  __filename,
  APP_BABEL,
  ...[
    'babel-preset-expo',
    'esbuild',
    'nativewind',
    'react-native-worklets',
  ].map((name) => require.resolve(`${name}/package.json`)),
]

const hashOf = (...parts) =>
  createHash('sha1').update(parts.join('\0')).digest('hex')

const isFrom = (libraries, file) =>
  new RegExp(`/node_modules/(${libraries})`).test(file.replaceAll(sep, '/'))

exports.UNTOUCHED = `/node_modules/(?!${NATIVE}|${PLAIN})`

exports.createTransformer = ({ platform }) => {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const [babelJest, { caller, presets }] = preset.transform['\\.[jt]sx?$']
  const babel = (options) =>
    require(babelJest).createTransformer({
      babelrc: false,
      configFile: false,
      caller,
      plugins: ['@babel/plugin-transform-dynamic-import'],
      ...options,
    })
  const app = babel({ configFile: APP_BABEL })
  const library = babel({ presets })
  const tooling = hashOf(...TOOLING.map((file) => readFileSync(file)))

  return {
    // A library's key leaves out where the checkout is.
    getCacheKey: (source, file, { config, instrument }) =>
      hashOf(
        tooling,
        instrument,
        isFrom('', file) ? relative(config.rootDir, file) : file,
        source
      ),
    process: (source, file, options) =>
      isFrom(PLAIN, file)
        ? {
            code: require('esbuild').transformSync(source, { format: 'cjs' })
              .code,
          }
        : (isFrom(NATIVE, file) ? library : app).process(source, file, {
            ...options,
            instrument: false,
          }),
  }
}
