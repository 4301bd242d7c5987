const { mkdir, writeFile } = require('node:fs/promises')
const { dirname, join } = require('node:path')
const { withDangerousMod } = require('expo/config-plugins')

/**
 * Adds a file of our own to the generated Android project.
 * @type {import('expo/config-plugins').ConfigPlugin<{ path: string, contents: string }>}
 */
module.exports = (config, { path, contents }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, path)
      await mkdir(dirname(file), { recursive: true })
      await writeFile(file, contents)
      return mod
    },
  ])
