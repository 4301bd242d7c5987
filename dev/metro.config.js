module.exports = require('../packages/app/metro.shared')(__dirname)
