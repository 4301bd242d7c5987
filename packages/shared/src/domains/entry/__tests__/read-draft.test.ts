import {
  anyName,
  anyOf,
  anyRecord,
  anyStored,
  anyUnits,
} from '@test/fixtures/arbitrary-values'
import { aGrow, anEntry, aPlant } from '@test/fixtures/records'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { dliOf, vpdOf } from '../../reading/formulas'
import { STORED_UNITS } from '../../units/schema'
import { entryDraftOf, newEntryDraft } from '../draft'
import { readEntryDraft } from '../read-draft'
import { CareKind } from '../schema'
import { ENTRY_NUMBERS } from '../types'

const NOW = '2026-04-10T12:00:00.000+02:00'
const OWNER = { plantId: 'haze', growId: 'tent', at: NOW }

function save(
  typed,
  { grow = aGrow(), plants = [aPlant()], units, original }: any = {}
) {
  const start = original
    ? entryDraftOf(original)
    : newEntryDraft(grow, {
        type: 'care',
        plantIds: plants.map(({ id }) => id),
        at: NOW,
      })
  return readEntryDraft(
    { ...start, ...typed },
    { grow, plants, original, units: { ...STORED_UNITS, ...units } },
    NOW
  )
}

const numbers = (...keys) =>
  Object.fromEntries(keys.map((key) => [key, anyStored(ENTRY_NUMBERS[key])]))
const solution = numbers('ph', 'ec', 'runoffPh', 'runoffEc')
const dose = { product: anyName, dosageMlPerL: anyStored('dosage') }
const ofType = (type, required, optional = {}) =>
  anyRecord(
    {
      type: fc.constant(type),
      at: fc.constantFrom(
        '2026-03-01T00:10:07.123+14:00',
        '2026-04-09T20:00:00-11:00'
      ),
      ...required,
    },
    { note: anyName, ...optional }
  )

const anyEntry = fc
  .oneof(
    ofType('watering', numbers('amountMl'), solution),
    ofType('feeding', dose, {
      ...solution,
      ...numbers('amountMl'),
      moreDoses: fc.array(anyRecord(dose), { minLength: 1 }),
    }),
    ofType('climate', numbers('tempC', 'rhPct'), {
      leafOffsetC: anyStored('leafOffset').filter(Boolean),
    }).map((entry) => ({
      ...entry,
      vpdKpa: vpdOf(entry.tempC, entry.rhPct, entry.leafOffsetC),
    })),
    ofType('light', numbers('ppfd', 'lightHours')).map((entry) => ({
      ...entry,
      dli: dliOf(entry.ppfd, entry.lightHours),
    })),
    ofType('care', { careKind: anyOf(CareKind) })
  )
  .map(anEntry)

test('opening and saving any entry in any units changes nothing', () => {
  // The grow has other hours and another leaf offset by now.
  const grow = aGrow({ photoperiod: '12/12', leafOffsetC: -3 })
  fc.assert(
    fc.property(anyEntry, anyUnits, (original, units) => {
      const [saved] = save({}, { original, grow, units }).value
      expect({ ...saved, updatedAt: original.updatedAt }).toEqual(original)
    }),
    { numRuns: 500 }
  )
})

describe('the fields', () => {
  test.each([
    ['watering', ['amountMl']],
    ['feeding', ['product.0', 'dosage.0']],
    ['climate', ['tempC', 'rhPct']],
    ['light', ['ppfd']],
    ['care', []],
  ])('that %s needs are %j', (type, fields) => {
    expect(Object.keys(save({ type }).problems)).toEqual(fields)
  })

  test.each([
    ['18/6', 18],
    ['20/4', 20],
    ['12/12', 12],
    ['natural', ''],
  ])('start with the hours of %s', (photoperiod, hours) => {
    expect(
      newEntryDraft(aGrow({ photoperiod }), { type: 'light' }).lightHours
    ).toBe(hours)
  })

  test('left empty are absent, and a typed zero stays', () => {
    expect(
      save({ type: 'watering', amountMl: '500', ph: ' ', ec: '0' }).value
    ).toEqual([{ ...OWNER, type: 'watering', amountMl: 500, ec: 0 }])
  })

  test('of the former type go when the type changes', () => {
    const original = anEntry({ at: NOW, ph: 6.2 })
    expect(save({ type: 'care', ec: 'x' }, { original }).value).toEqual([
      { ...OWNER, id: original.id, type: 'care', careKind: 'defoliation' },
    ])
  })

  test('77 °F and 50 % are stored as 25 °C and VPD 1.58', () => {
    const { value } = save(
      { type: 'climate', tempC: '77', rhPct: '50' },
      { units: { tempUnit: 'F' } }
    )
    expect(value).toMatchObject([{ tempC: 25, rhPct: 50, vpdKpa: 1.58 }])
  })

  test('of a new climate entry include the grow’s leaf offset', () => {
    const { value } = save(
      { type: 'climate', tempC: '25', rhPct: '50' },
      { grow: aGrow({ leafOffsetC: -2 }) }
    )
    expect(value).toMatchObject([{ leafOffsetC: -2, vpdKpa: 1.23 }])
  })
})

test.each([
  ['2026-03-01T00:00:00.000+14:00', undefined],
  ['2026-02-28T23:59:00.000-11:00', 'beforeGermination'],
  ['2026-04-11T00:00:00.000+14:00', undefined],
  ['2026-04-10T12:01:00.000+02:00', 'inFuture'],
  [undefined, 'noDate'],
])('an entry at %s has the problem %s', (at, code) => {
  expect(save({ at }).problems.at?.code).toBe(code)
})

describe('for several plants', () => {
  const plants = [
    aPlant({ id: 'a' }),
    aPlant({
      id: 'cut',
      since: {
        vegetative: '2026-03-15',
        flowering: '2026-04-01',
        harvested: '2026-04-09',
      },
    }),
    aPlant({ id: 'young', germinationDate: '2026-04-09' }),
    aPlant({ id: 'b' }),
  ]

  test('each gets the whole amount, unless harvested or not yet germinated', () => {
    const { value } = save(
      { type: 'watering', amountMl: '500', at: '2026-04-08T09:00:00.000Z' },
      { plants }
    )
    expect(value).toMatchObject([
      { plantId: 'a', amountMl: 500 },
      { plantId: 'b', amountMl: 500 },
    ])
  })

  test('one must be chosen', () => {
    expect(save({ plantIds: [] }, { plants }).problems).toEqual({
      plantIds: { code: 'noPlantChosen' },
    })
  })
})
