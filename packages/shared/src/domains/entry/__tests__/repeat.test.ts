import { aGrow, anEntry, aPlant } from '@test/fixtures/records'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { STORED_UNITS } from '../../units/schema'
import { digestOf } from '../digest'
import { newEntryDraft } from '../draft'
import { readEntryDraft } from '../read-draft'
import { lastWateringsOf, latestPourOf, repeatOf } from '../repeat'

const NOW = '2026-04-10T12:00:00.000+02:00'
const GALLONS = { ...STORED_UNITS, volumeUnit: 'gal', dosageUnit: 'perGal' }
const BLOOM = { type: 'feeding', product: 'Bloom', dosageMlPerL: 2 }

/** Repeats for plants p0, p1…, each given by its last watering. */
function repeat(lasts, change = {}) {
  const grow = aGrow()
  const plants = lasts.map(({ plant }, at) =>
    aPlant({ id: `p${at}`, ...plant })
  )
  const digests = new Map(
    lasts.map(({ plant: _, ...fields }, at) => [
      `p${at}`,
      digestOf([anEntry({ plantId: `p${at}`, ...fields })]),
    ])
  )
  const draft = {
    ...newEntryDraft(grow, { type: 'watering', plantIds: [], at: NOW }),
    ...repeatOf(latestPourOf(lastWateringsOf({ digests }, plants))),
    ...change,
  }
  return readEntryDraft(draft, { grow, plants, units: GALLONS }, NOW)
}
const idsOf = ({ value }) => value.map(({ plantId }) => plantId)

test('each plant gets just what it last got, and nothing that was measured', () => {
  const last = fc
    .tuple(
      fc.constantFrom(
        { type: 'watering' },
        BLOOM,
        { ...BLOOM, amountMl: undefined },
        { ...BLOOM, moreDoses: [{ product: 'CalMag', dosageMlPerL: 0.5 }] }
      ),
      fc.constantFrom(500, 1250, 3785.41)
    )
    .map(([mix, amountMl]) => ({ amountMl, ...mix }))
  const measured = { ph: 6, ec: 1, runoffPh: 6, runoffEc: 2, note: 'Droopy' }

  fc.assert(
    fc.property(fc.array(last, { minLength: 1, maxLength: 6 }), (lasts) => {
      const { value } = repeat(lasts.map((each) => ({ ...each, ...measured })))
      expect(value.length).toBeGreaterThan(0)
      for (const { plantId, ...saved } of value)
        expect(saved).toEqual({
          ...lasts[plantId.slice(1)],
          growId: 'tent',
          at: NOW,
        })
    })
  )
})

test('plants left out of the last watering stay out', () => {
  const earlier = { at: '2026-03-10T07:59:00.000+01:00' }
  expect(idsOf(repeat([earlier, {}, earlier]))).toEqual(['p1'])
})

test('a plant whose products were changed stays out', () => {
  const edited = { ...BLOOM, dosageMlPerL: 1 }
  expect(idsOf(repeat([edited, BLOOM, BLOOM]))).toEqual(['p1', 'p2'])
})

test('finished plants stay out, even if they were watered last', () => {
  const at = '2026-04-01T08:00:00.000+02:00'
  const harvested = { at, plant: { since: { harvested: '2026-04-02' } } }
  const ended = { plant: { ended: { date: '2026-04-02', reason: 'male' } } }
  expect(idsOf(repeat([harvested, ended, {}]))).toEqual(['p2'])
})

test('a plant added among different amounts needs its own', () => {
  const lasts = [{}, { amountMl: 900 }, { type: 'care' }]
  expect(repeat(lasts, { plantIds: ['p0', 'p1', 'p2'] }).problems).toEqual({
    'amountMl.p2': { code: 'required' },
  })
})
