const path = require('node:path')
const withShakenEffect = require('./metro/with-shaken-effect')

const config = require('./metro.shared')(__dirname)

// With these out of its sight, an import of a stand-in fails the build.
const root = path.resolve(__dirname, '../..').replace(/\W/g, '\\$&')
config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${root}[\\\\/](dev|test|bench|dist)[\\\\/]`),
].flat()

module.exports = withShakenEffect(config)
