import { defineConfig } from '@playwright/test'
import { launchOptions, PHONE } from './test/browser/support/chromium'

const port = Number(process.env.PORT ?? 8090)

export default defineConfig({
  testDir: 'test/browser',
  tsconfig: 'test/tsconfig.json',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: `http://localhost:${port}`,
    actionTimeout: 20_000,
    serviceWorkers: 'block',
    launchOptions: launchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: { command: `tsx scripts/serve-web.ts ${port}`, port },
})
