import { spawn } from 'node:child_process'
import { expect, test } from './support/app'

// Two Metro runs in one checkout empty each other's style cache.
test.describe.configure({ mode: 'default', timeout: 600_000 })

const SAGE = 'rgb(128, 172, 83)'

async function withServer(script, port, work) {
  const server = spawn(`npm run ${script} -- --localhost --port ${port}`, {
    shell: true,
    detached: true,
    stdio: 'ignore',
    env: { ...process.env, BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
  })
  const url = `http://localhost:${port}`
  try {
    await expect(() => fetch(`${url}/status`)).toPass({ timeout: 120_000 })
    await work(url)
  } finally {
    if (process.platform === 'win32')
      spawn('taskkill', ['/pid', server.pid, '/t', '/f'])
    else process.kill(-server.pid)
  }
}

test('npm run dev serves the real app, empty, to a browser and to a phone', ({
  app,
  baseURL,
}) =>
  withServer('dev', Number(new URL(baseURL).port) + 1, async (url) => {
    await app.open({ url })
    await expect(app.find('button', 'I am 18 or older')).toHaveCSS(
      'background-color',
      SAGE
    )
    await app.press('I am 18 or older')
    await expect(app.text('Create your first grow')).toBeVisible()

    const manifest = await fetch(url, {
      headers: { 'expo-platform': 'android', accept: 'application/json' },
    })
    expect((await manifest.json()).launchAsset.url).toContain(
      'platform=android'
    )
  }))

test('npm run demo serves the sample diary', ({ app, baseURL }) =>
  withServer('demo', Number(new URL(baseURL).port) + 2, async (url) => {
    await app.open({ url })
    await expect(app.find('button', 'New grow')).toHaveCSS(
      'background-color',
      SAGE
    )
    await app.press(/^Haze 1, Flowering, Day 69/)
    await expect(app.find('heading', 'Haze 1')).toBeVisible()
  }))
