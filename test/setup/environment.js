const { testEnvironment } = require('jest-expo/ios/jest-preset')

let canvasKit

/** The phone presets' environment, with one CanvasKit a worker for Skia. */
module.exports = class extends require(testEnvironment) {
  async setup() {
    await super.setup()
    canvasKit ??= require('canvaskit-wasm/bin/full/canvaskit')()
    this.global.CanvasKit = await canvasKit
  }
}
