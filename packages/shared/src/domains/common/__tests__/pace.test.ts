import { afterEach, expect, test, vi } from 'vitest'
import { pacer } from '../pace'

afterEach(() => {
  vi.useRealTimers()
  vi.unstubAllGlobals()
})

test('work goes on while timers stand still, as in Android’s background', async () => {
  vi.useFakeTimers()
  vi.stubGlobal('requestIdleCallback', (run) => Promise.resolve().then(run))
  const pause = pacer()
  expect(pause()).toBeUndefined()

  vi.setSystemTime(Date.now() + 100)

  await expect(pause()).resolves.toBeUndefined()
})
