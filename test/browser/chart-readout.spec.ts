import { aChartedDiary, NOW } from '@test/fixtures/chart-diary'
import { aSensorLog } from '@test/fixtures/sensor-log'
import { expect, test } from './support/app'

test.use({ viewport: { width: 320, height: 700 } })

test('a long sensor name pushes no readout over the ranges', async ({
  app,
  page,
}) => {
  const sensor = 'Canopy hygrometer on the left side of the flowering tent'
  const log = aSensorLog({
    from: '2026-04-01T00:00',
    hours: 48,
    id: 'log',
    sensor,
  })
  await app.open({
    diary: { ...aChartedDiary(), ...log },
    now: `${NOW}Z`,
    url: '/plant/haze/charts',
  })
  const plot = page.getByRole('slider', { name: /^Temperature chart/ })
  await plot.press('End')
  await expect(plot).toHaveAttribute('aria-valuetext', new RegExp(sensor))

  const readout = await app.find('button', 'Close').locator('..').boundingBox()
  const chip = await app.find('radio', 'All').boundingBox()
  expect(readout.y).toBeGreaterThanOrEqual(chip.y + chip.height)
})
