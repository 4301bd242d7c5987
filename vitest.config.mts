import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

const at = (path) => fileURLToPath(new URL(path, import.meta.url))

export default defineConfig({
  resolve: { alias: { '@': at('packages/app/src'), '@test': at('test') } },
  test: {
    include: ['{packages,test,dev}/**/*.test.ts'],
    setupFiles: ['test/setup/seed.ts'],
    testTimeout: 120_000,
  },
})
