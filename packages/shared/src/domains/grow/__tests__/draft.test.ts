import {
  anyName,
  anyOf,
  anyRecord,
  anyStored,
  anyUnits,
} from '@test/fixtures/arbitrary-values'
import { aGrow } from '@test/fixtures/records'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { STORED_UNITS } from '../../units/schema'
import { growDraftOf, readGrowDraft } from '../draft'
import { Grow, Medium, Photoperiod } from '../schema'

const anyGrow = anyRecord(
  {
    name: anyName,
    location: anyOf(Grow.fields.location),
    medium: anyOf(Medium),
    photoperiod: anyOf(Photoperiod),
  },
  {
    startDate: fc.constant('2026-03-01'),
    waterEveryDays: anyStored('days'),
    leafOffsetC: anyStored('leafOffset'),
    lightsOnMinute: fc.nat(1439),
    lampWatts: anyStored('watts'),
  }
).map(aGrow)

test('opening and saving any grow in any units changes nothing', () => {
  fc.assert(
    fc.property(anyGrow, anyUnits, (grow, units) => {
      expect(readGrowDraft(growDraftOf(grow), grow, units).value).toEqual(grow)
    })
  )
})

test('a new grow needs only a name', () => {
  expect(
    readGrowDraft(growDraftOf(), undefined, STORED_UNITS).problems
  ).toEqual({ name: { code: 'required' } })
})

test('an emptied field is absent, not zero', () => {
  const grow = aGrow({ lampWatts: 150, startDate: '2026-03-01' })
  const draft = { ...growDraftOf(grow), lampWatts: '', startDate: undefined }
  expect(readGrowDraft(draft, grow, STORED_UNITS).value).toEqual(aGrow())
})
