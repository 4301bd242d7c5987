const { execFileSync } = require('node:child_process')
const { createHash } = require('node:crypto')
const { readdirSync, readFileSync } = require('node:fs')
const { join } = require('node:path')

const APP = join(__dirname, '../../packages/app')
const TAILWIND = join(APP, 'tailwind.config.ts')

const sources = () =>
  readdirSync(join(APP, 'src'), { recursive: true })
    .filter((name) => /\.(tsx?|css)$/.test(name) && !name.includes('__tests__'))
    .map((name) => join(APP, 'src', name))

/** Compiles the real stylesheet for a phone, as NativeWind does under Metro. */
exports.createTransformer = ({ platform }) => ({
  getCacheKey: () =>
    [__filename, TAILWIND, ...sources()]
      .reduce(
        (hash, file) => hash.update(readFileSync(file)),
        createHash('sha1')
      )
      .digest('hex'),

  process(_source, file) {
    const {
      cssToReactNativeRuntime,
    } = require('react-native-css-interop/dist/css-to-rn')
    const {
      cssToReactNativeRuntimeOptions,
    } = require('nativewind/dist/metro/common')
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli'), '-c', TAILWIND, '-i', file],
      { env: { ...process.env, NATIVEWIND_OS: platform }, stdio: 'pipe' }
    )
    const styles = cssToReactNativeRuntime(css, {
      ...cssToReactNativeRuntimeOptions,
      inlineRem: 16,
    })
    return {
      code: `require('react-native-css-interop/dist/runtime/native/styles').injectData(${JSON.stringify(styles)})`,
    }
  },
})
