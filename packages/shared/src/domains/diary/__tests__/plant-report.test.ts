import { aDiary, aGrow, anEntry, aPlant } from '@test/fixtures/records'
import { launch } from '@test/stand-ins/stored-diary'
import * as Effect from 'effect/Effect'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { reportOn } from '../plant-report'

const since = { vegetative: '2026-03-15', flowering: '2026-04-09' }
const on = (day, fields) =>
  anEntry({ at: `${day}T08:00:00.000+02:00`, ...fields })

/** The report of 10 April, after saving the entries one by one. */
async function reportAfter(entries, plant = aPlant({ since })) {
  const { repository } = launch()
  const grow = aGrow()
  await Effect.runPromise(
    repository.replaceAll(aDiary({ grows: [grow], plants: [plant] }))
  )
  await Effect.runPromise(Effect.forEach(entries, repository.saveEntry))
  const outline = await Effect.runPromise(repository.getOutline)
  const report = reportOn(outline, grow, plant, '2026-04-10')
  return {
    ...report,
    gauge: (name) => report.gauges.find(({ metric }) => metric === name),
  }
}

test('the score takes today and the six days before', async () => {
  const { score, gauge } = await reportAfter([
    anEntry({ at: '2026-04-03T23:59:00.000-11:00', ph: 4 }),
    anEntry({ at: '2026-04-04T00:00:00.000+14:00', ec: 1.5 }),
  ])
  expect(score).toEqual({ value: 100, light: 'green', causes: [] })
  expect(gauge('ec').reading).toMatchObject({ ageDays: 6, isRecent: true })
  expect(gauge('ph').reading).toMatchObject({
    value: 4,
    ageDays: 7,
    isRecent: false,
  })
})

test('a metric counts once, by its latest reading in any order of saving', async () => {
  const entries = [
    on('2026-04-08', { ph: 4 }),
    anEntry({ at: '2026-04-10T08:00:00.000+14:00', ph: 5 }),
    anEntry({ at: '2026-04-09T20:00:00.000-11:00', ph: 6.5 }),
    on('2026-04-07', { ec: 1.15 }),
  ]
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(entries, { minLength: entries.length }),
      async (order) => {
        expect((await reportAfter(order)).score).toMatchObject({
          value: 75,
          causes: [{ metric: 'ec', verdict: 'littleLow' }],
        })
      }
    ),
    { numRuns: 24 }
  )
})

test('Overview judges by the current phase, and the diary by the phase then', async () => {
  const { gauge, rangeOn } = await reportAfter([on('2026-04-08', { ec: 0.9 })])
  expect(gauge('ec')).toMatchObject({
    range: { min: 1.2, max: 2.2 },
    reading: { verdict: 'tooLow' },
  })
  expect(rangeOn('ec', '2026-04-08')).toMatchObject({ min: 0.8, max: 1.6 })
})

test.each([
  ['with only old readings', on('2026-04-03', { ph: 6.5 }), since],
  ['with only runoff readings', on('2026-04-09', { runoffPh: 6.5 }), since],
  [
    'after the harvest',
    on('2026-04-09', { ph: 6.5 }),
    { ...since, harvested: '2026-04-10' },
  ],
])('there is no score %s', async (_, entry, phases) => {
  expect(
    (await reportAfter([entry], aPlant({ since: phases }))).score
  ).toBeUndefined()
})
