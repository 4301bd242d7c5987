import { aPlant } from '@test/fixtures/records'
import { entryOn, finishedDiary, SINCE } from '@test/fixtures/runs'
import { expect, test } from './support/app'

test('a plant is harvested, weighed and compared with another', async ({
  app,
}) => {
  const { harvested: _, ...since } = SINCE
  const {
    plants: [, kush],
    entries,
  } = finishedDiary()
  const climate = { tempC: 23, rhPct: 50, vpdKpa: 1.4 }
  await app.open({
    now: '2026-07-01T10:00:00+02:00',
    url: '/plant/haze',
    diary: finishedDiary({
      entries: [...entries, entryOn('04-06', 'climate', climate)],
      plants: [aPlant({ since }), { ...kush, harvest: { dryG: 60 } }],
    }),
  })

  await app.press('Change phase')
  await app.fill({ Date: '2026-06-07' })
  await app.press('Save')
  await app.press('Start record')
  await app.fill({
    'Wet weight': '400',
    'Dry weight': '90,5',
    'Curing since': '2026-06-17',
  })
  await app.press('Save')
  await expect(app.text('Curing, week 3')).toBeVisible()

  await app.press('Run summary')
  await expect(app.find('group', 'Grams per watt')).toContainText('0.60 g/W')

  await app.press('Compare with another plant')
  await app.press('Kush')
  await expect(
    app.find('group', 'Dry weight, Haze 1: 90.5 g, Kush: 60 g')
  ).toBeVisible()
  await expect(
    app.find('group', 'Flowering, Haze 1: 63 days, Kush: 76 days')
  ).toBeVisible()

  await app.tab('Charts')
  const chart = app.find('slider', 'Temperature chart, Haze 1, Kush')
  // Keys walk through the first curve, then the second.
  async function expectPoint(key, words) {
    await chart.press(key)
    await expect(chart).toHaveAttribute('aria-valuetext', words)
  }
  await expectPoint('Home', '21.0\u00a0°C, Haze 1 · Day 14')
  await expectPoint('End', '27.0\u00a0°C, Kush · Day 39')
  await app.choose('Flowering day')
  await expectPoint('Home', '23.0\u00a0°C, Haze 1 · Flowering day 2')
  await expectPoint('End', '27.0\u00a0°C, Kush · Flowering day 8')
})
