const { transformSync } = require('esbuild')

const IMPORT = /^import (?:\* as (\w+)|\{([^}]+)\}) from "effect\/(\w+)";$/gm

/**
 * The `[module, export]` pairs of Effect that a file uses. It throws where it
 * can't tell, since a name left out would be missing only at run time.
 */
module.exports = function effectNamesIn(source, file) {
  const { code } = transformSync(source, {
    loader: file.endsWith('x') ? 'tsx' : 'ts',
  })
  const body = code.replace(IMPORT, '')
  const refuse = () => {
    throw new Error(
      `${file}: import from effect/<Module>, and use a namespace only as Module.name`
    )
  }
  if (/"effect[/"]/.test(body)) refuse()

  const membersOf = (namespace) =>
    [...body.matchAll(new RegExp(`\\b${namespace}\\b(?:\\.(\\w+))?`, 'g'))].map(
      ([, member]) => member ?? refuse()
    )
  return [...code.matchAll(IMPORT)].flatMap(([, namespace, list, from]) => {
    const names = namespace
      ? membersOf(namespace)
      : list.split(',').map((item) => item.match(/\w+/)[0])
    return names.map((name) => [from, name])
  })
}
