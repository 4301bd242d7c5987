import { aGrow, aPlant } from '@test/fixtures/records'
import { FROM_VEG_TENT, SINCE } from '@test/fixtures/runs'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { shiftDay } from '../../calendar/day'
import { EMPTY_DIGEST } from '../../entry/digest'
import { harvestDraftOf, readHarvestDraft } from '../../harvest/draft'
import { STORED_UNITS } from '../../units/schema'
import { plantDraftOf, readPlantDraft } from '../draft'
import { readEndDraft } from '../end-draft'
import { isRunning, lastDayOf } from '../history'
import { readMoveDraft, withoutLastMove } from '../move-draft'
import { phaseChoices, phaseDraftOf, readPhaseDraft } from '../phase-draft'

const today = '2026-07-01'
const { harvested: _, ...FLOWERING } = SINCE
const moved = aPlant({
  since: { vegetative: '2026-03-15' },
  moves: [FROM_VEG_TENT],
})

const move = (plant, date) =>
  readMoveDraft(
    { growId: `${plant.growId}2`, date },
    plant,
    aGrow({ id: plant.growId }),
    today
  )
const end = (plant, date, digest = EMPTY_DIGEST) =>
  readEndDraft({ reason: 'died', date, note: '' }, plant, digest, today)
function edit(
  original,
  { germinationDate = original.germinationDate, ...since }
) {
  const draft = plantDraftOf(original, today)
  return readPlantDraft(
    { ...draft, germinationDate, since: { ...draft.since, ...since } },
    { growId: original.growId, original, digest: EMPTY_DIGEST, today }
  )
}

test.each([
  ['2026-07-02', 'inFuture', 'inFuture'],
  ['2026-02-28', 'beforeGermination', 'beforePhase'],
  ['2026-03-14', 'beforeMove', 'beforePhase'],
  ['2026-04-04', 'beforeMove', 'beforeMove'],
  ['2026-04-05', undefined, undefined],
  [undefined, 'noDate', 'noDate'],
])('on %s, a move meets %s and an end %s', (date, ofMove, ofEnd) => {
  expect(move(moved, date).problems.date?.code).toBe(ofMove)
  expect(end(moved, date).problems.date?.code).toBe(ofEnd)
})

test('an end is not before the last entry', () => {
  expect(end(moved, '2026-05-01', { lastDay: '2026-05-02' }).problems).toEqual({
    date: { code: 'beforeLastEntry', day: '2026-05-02' },
  })
})

test('a move can be taken back while the old grow exists', () => {
  const { value } = move(moved, today)
  expect(withoutLastMove(value, [aGrow()])).toEqual(moved)
  expect(withoutLastMove(moved, [aGrow()])).toBeUndefined()
})

test('edited dates answer to moves, ends and the harvest record', () => {
  const ended = end(moved, '2026-04-10').value
  const cut = aPlant({
    since: SINCE,
    moves: [{ ...FROM_VEG_TENT, date: '2026-05-01' }],
    harvest: { curingFrom: '2026-06-17' },
  })
  expect(
    [
      edit(aPlant({ moves: moved.moves }), { germinationDate: '2026-04-06' }),
      edit(aPlant({ ended: ended.ended }), { germinationDate: '2026-04-11' }),
      edit(ended, { vegetative: '2026-04-11' }),
      edit(cut, { harvested: '2026-04-30' }),
      edit(cut, { harvested: '2026-06-18' }),
    ].map(({ problems }) => problems)
  ).toMatchObject([
    { germinationDate: { code: 'afterMove' } },
    { germinationDate: { code: 'afterEnd' } },
    { vegetative: { code: 'afterEnd' } },
    { harvested: { code: 'beforeMove' } },
    { harvested: { code: 'afterHarvestRecord' } },
  ])
})

test('harvesting again starts from the kept record’s date', () => {
  const plant = aPlant({
    since: FLOWERING,
    harvest: { dryingFrom: '2026-06-07' },
  })
  expect(phaseDraftOf(plant, today)).toEqual({
    phase: 'harvested',
    date: '2026-06-07',
  })
})

test('no run of accepted steps puts a plant’s dates out of order', () => {
  const change = (choice) => (plant, date) =>
    !plant.ended &&
    readPhaseDraft(
      { phase: phaseChoices(plant).at(choice), date },
      plant,
      EMPTY_DIGEST,
      today
    )
  const step = fc.constantFrom(
    change(0),
    change(-1),
    (plant, date) => isRunning(plant) && move(plant, date),
    (plant, date) => isRunning(plant) && end(plant, date),
    (plant) => ({ value: { ...plant, ended: undefined } }),
    (plant, date) => edit(plant, { germinationDate: date }),
    (plant, date) => edit(plant, { [plant.phase]: date }),
    (plant, dryingFrom) =>
      readHarvestDraft(
        { ...harvestDraftOf(plant, today), dryingFrom },
        plant,
        STORED_UNITS,
        today
      )
  )
  const day = fc
    .integer({ min: -130, max: 5 })
    .map((days) => shiftDay(today, days))

  fc.assert(
    fc.property(fc.array(fc.tuple(step, day), { minLength: 20 }), (steps) => {
      let plant = aPlant({ since: FLOWERING })
      for (const [take, date] of steps) {
        plant = take(plant, date).value ?? plant
        const drying = plant.harvestedAt && plant.harvest?.dryingFrom
        for (const events of [plant.phaseChanges, plant.moves ?? []]) {
          const days = [
            plant.germinationDate,
            ...events.map((event) => event.date),
            lastDayOf(plant),
            drying,
            today,
          ].filter(Boolean)
          expect(days).toEqual([...days].sort())
        }
      }
    })
  )
})
