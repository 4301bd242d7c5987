import { spawn } from 'node:child_process'
import { expect } from '@playwright/test'

/** Runs `work` with the address of `npm run dev` or `npm run demo`. */
export async function withDevServer(script, port, work) {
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
