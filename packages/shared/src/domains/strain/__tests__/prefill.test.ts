import { aPlant } from '@test/fixtures/records'
import { STRAINS } from '@test/fixtures/strains'
import { expect, test } from 'vitest'
import { plantDraftOf, withStrain } from '../../plant/draft'

function planAfter(picks, { typed = {}, plant = undefined } = {}) {
  const { type, flowerDaysPlanned, autoTotalDays } = picks.reduce(
    (draft, pick) =>
      withStrain(
        draft,
        STRAINS.find(({ id }) => id === pick),
        plant
      ),
    { ...plantDraftOf(plant, '2026-04-10'), ...typed }
  )
  return [type, flowerDaysPlanned, autoTotalDays]
}

const DEFAULTS = ['photoperiod', 63, 75]

test('a strain fills in its type and the days of that type', () => {
  expect(planAfter(['silver'])).toEqual(['photoperiod', 70, 75])
  expect(planAfter(['lowryder'])).toEqual(['autoflower', 63, 58])
})

test('another strain, or none, takes back what the last one filled in', () => {
  expect(planAfter(['lowryder', 'silver', 'berry'])).toEqual(DEFAULTS)
  expect(planAfter(['lowryder', undefined])).toEqual(DEFAULTS)
})

test('what was typed or chosen stays, even where it equals the default', () => {
  const typed = { flowerDaysPlanned: '63', isTypeChosen: true }
  expect(planAfter(['silver', 'lowryder'], { typed })).toEqual([
    'photoperiod',
    '63',
    58,
  ])
})

test('an emptied field is filled in', () => {
  expect(planAfter(['silver'], { typed: { flowerDaysPlanned: ' ' } })[1]).toBe(
    70
  )
})

test('a saved plant keeps its type, its own days and a finished plan', () => {
  const after = (pick, fields) => planAfter([pick], { plant: aPlant(fields) })
  expect(after('lowryder')[0]).toBe('photoperiod')
  expect(after('silver')[1]).toBe(70)
  expect(after('silver', { flowerDaysPlanned: 55 })[1]).toBe(55)
  expect(after('silver', { since: { harvested: '2026-04-01' } })).toEqual(
    DEFAULTS
  )
})
