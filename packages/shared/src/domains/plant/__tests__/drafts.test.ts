import {
  anyName,
  anyOf,
  anyRecord,
  anyStored,
} from '@test/fixtures/arbitrary-values'
import { anEntry, aPlant } from '@test/fixtures/records'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { shiftDay } from '../../calendar/day'
import { digestOf } from '../../entry/digest'
import { plantDraftOf, readPlantDraft } from '../draft'
import { phaseChoices, readPhaseDraft } from '../phase-draft'
import { Phase, Plant } from '../schema'

const TODAY = '2026-06-10'
const VEGETATIVE = { vegetative: '2026-03-15' }
const FLOWERING = { ...VEGETATIVE, flowering: '2026-04-05' }
const HARVESTED = { ...FLOWERING, harvested: '2026-06-07' }

const digestOn = (days) =>
  digestOf(days.map((day) => anEntry({ at: `${day}T23:30:00.000-11:00` })))

const anyPlant = anyRecord(
  {
    name: anyName,
    type: anyOf(Plant.fields.type),
    vegDaysPlanned: anyStored('vegDays'),
    flowerDaysPlanned: anyStored('days'),
    autoTotalDays: anyStored('days'),
    since: fc
      .array(fc.nat(100), { maxLength: 3 })
      .map((ages) =>
        Object.fromEntries(
          ages
            .sort((a, b) => a - b)
            .map((age, index) => [
              Phase.literals[index + 1],
              shiftDay('2026-03-01', age),
            ])
        )
      ),
  },
  {
    strainId: fc.constant('s1'),
    strainName: anyName,
    waterEveryDays: anyStored('days'),
  }
).map(aPlant)

describe('the plant form', () => {
  const save = (original, typed = {}, entryDays = []) =>
    readPlantDraft(
      { ...plantDraftOf(original, TODAY), ...typed },
      { growId: 'tent', original, digest: digestOn(entryDays), today: TODAY }
    )

  test('changes nothing when any plant is opened and saved', () => {
    fc.assert(
      fc.property(anyPlant, (plant) => {
        expect(save(plant).value).toEqual(plant)
      })
    )
  })

  test('keeps dates that a flight west put a day ahead', () => {
    const plant = aPlant({
      germinationDate: '2026-06-11',
      since: { vegetative: '2026-06-11' },
    })
    expect(save(plant).value).toEqual(plant)
  })

  test('starts with a seedling of today on the usual plan', () => {
    expect(save(undefined, { name: 'Haze' }).value).toMatchObject({
      germinationDate: TODAY,
      phase: 'seedling',
      vegDaysPlanned: 28,
      flowerDaysPlanned: 63,
      autoTotalDays: 75,
    })
  })

  test('fills in phase dates that fit for a plant added mid-grow', () => {
    fc.assert(
      fc.property(fc.nat(200), fc.option(fc.nat(200)), (age, flowerAge) => {
        const germinationDate = shiftDay(TODAY, -age)
        const since =
          flowerAge === null
            ? {}
            : { flowering: shiftDay(TODAY, -Math.min(age, flowerAge)) }
        const { value } = save(undefined, {
          name: 'Haze',
          phase: 'flowering',
          germinationDate,
          since,
        })
        const [vegetative, flowering] = value.phaseChanges.map(
          ({ date }) => date
        )
        const dates = [germinationDate, vegetative, flowering, TODAY]
        expect(dates).toEqual([...dates].sort())
        expect({ flowering }).toMatchObject(since)
      })
    )
  })

  test.each([
    ['2026-06-11', [], { code: 'inFuture' }],
    [undefined, [], { code: 'noDate' }],
    [
      '2026-03-11',
      ['2026-03-10'],
      { code: 'afterFirstEntry', day: '2026-03-10' },
    ],
    [
      '2026-03-16',
      [],
      { code: 'afterPhase', phase: 'vegetative', day: '2026-03-15' },
    ],
    ['2026-03-15', ['2026-03-15'], undefined],
  ])(
    'germination on %s with entries on %j: %j',
    (germinationDate, entryDays, problem) => {
      const { problems } = save(
        aPlant({ since: VEGETATIVE }),
        { germinationDate },
        entryDays
      )
      expect(problems.germinationDate).toEqual(problem)
    }
  )

  test('ignores a mistake in the other type’s hidden fields', () => {
    const { value } = save(aPlant(), {
      type: 'autoflower',
      vegDaysPlanned: 'x',
    })
    expect(value).toEqual(aPlant({ type: 'autoflower' }))
  })
})

describe('a phase change', () => {
  const change = (plant, phase, date, entryDays = []) =>
    readPhaseDraft({ phase, date }, plant, digestOn(entryDays), TODAY)

  test('goes one step on or one back', () => {
    expect(
      [{}, VEGETATIVE, FLOWERING, HARVESTED].map((since) =>
        phaseChoices(aPlant({ since }))
      )
    ).toEqual([
      ['vegetative'],
      ['flowering', 'seedling'],
      ['harvested', 'vegetative'],
      ['flowering'],
    ])
  })

  test.each([
    ['vegetative', '2026-06-11', 'inFuture', {}],
    ['vegetative', undefined, 'noDate', {}],
    ['vegetative', '2026-02-28', 'beforeGermination', {}],
    ['flowering', '2026-03-14', 'beforePhase', VEGETATIVE],
    ['flowering', '2026-03-15', undefined, VEGETATIVE],
    ['harvested', '2026-05-31', 'beforeLastEntry', FLOWERING],
    ['harvested', '2026-06-01', undefined, FLOWERING],
  ])('to %s on %s has the problem %s', (phase, date, code, since) => {
    const { value, problems } = change(aPlant({ since }), phase, date, [
      '2026-06-01',
    ])
    expect(problems.date?.code).toBe(code)
    expect(value).toEqual(
      code ? undefined : aPlant({ since: { ...since, [phase]: date } })
    )
  })

  test('and a step back leave any plant as it was', () => {
    fc.assert(
      fc.property(anyPlant, (plant) => {
        fc.pre(plant.phase !== 'harvested')
        const moved = change(plant, phaseChoices(plant)[0], TODAY).value
        expect(moved.phase).not.toBe(plant.phase)
        expect(change(moved, plant.phase, TODAY).value).toEqual(plant)
      })
    )
  })
})
