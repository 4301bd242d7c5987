// Metro shakes no trees, and all of Effect would be a third of a page's first
// script. For the web build, esbuild bundles only what the source uses of it.
const { readdirSync, readFileSync, writeFileSync } = require('node:fs')
const path = require('node:path')
const { buildSync } = require('esbuild')
const effectNamesIn = require('./effect-names')

const SOURCES = ['../src', '../../shared/src']
const FOLDER = path.join(__dirname, '../node_modules/.shaken-effect')

const sourceFiles = () =>
  SOURCES.map((folder) => path.join(__dirname, folder)).flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => /\.tsx?$/.test(file) && !file.includes('__tests__'))
      .map((file) => path.join(folder, file))
  )

function namesByModule(files) {
  const used = new Map()
  for (const file of files)
    for (const [from, name] of effectNamesIn(readFileSync(file, 'utf8'), file))
      used.set(from, (used.get(from) ?? new Set()).add(name))
  return used
}

function writeBundle(used) {
  const modules = [...used].map(
    ([from, names]) => `
      import * as _${from} from 'effect/${from}'
      export const ${from} = {
        __esModule: true,
        ${[...names].sort().map((name) => `${name}: _${from}.${name}`)}
      }`
  )
  buildSync({
    stdin: { contents: modules.join('\n'), resolveDir: __dirname },
    bundle: true,
    format: 'esm',
    outfile: path.join(FOLDER, 'bundle.js'),
    // While it loads, Effect reads a stack trace unless those are off. For
    // that the browser would have to find every line of the first script.
    banner: {
      js: 'const traceLimit = Error.stackTraceLimit; Error.stackTraceLimit = 0;',
    },
    footer: { js: 'Error.stackTraceLimit = traceLimit' },
  })
  for (const from of used.keys())
    writeFileSync(
      path.join(FOLDER, `${from}.js`),
      `module.exports = require('./bundle').${from}\n`
    )
}

module.exports = function withShakenEffect(config) {
  if (process.env.NODE_ENV !== 'production') return config
  const files = new Set(sourceFiles())
  writeBundle(namesByModule(files))

  const { resolveRequest } = config.resolver
  config.resolver.resolveRequest = (context, name, platform) => {
    const [library, from] = name.split('/')
    const isShaken =
      platform === 'web' &&
      library === 'effect' &&
      files.has(context.originModulePath)
    return (resolveRequest ?? context.resolveRequest)(
      context,
      isShaken ? path.join(FOLDER, from) : name,
      platform
    )
  }
  return config
}
