import { aPlant } from '@test/fixtures/records'
import { FROM_VEG_TENT, SINCE } from '@test/fixtures/runs'
import { describe, expect, test } from 'vitest'
import { STORED_UNITS } from '../../units/schema'
import { harvestDraftOf, readHarvestDraft } from '../draft'
import { harvestStageOf } from '../record'
import { gramsPerWattOf, weighingOf } from '../yield'

const TODAY = '2026-07-01'
const harvested = (harvest, fields = {}) =>
  aPlant({ since: SINCE, harvest, ...fields })
const read = (fields, plant = harvested(), units = STORED_UNITS) =>
  readHarvestDraft(
    { ...harvestDraftOf(plant, TODAY), ...fields },
    plant,
    units,
    TODAY
  )

describe('a record', () => {
  test.each([
    [{ wetG: '100', dryG: '100,1' }, { dryG: { code: 'dryAboveWet' } }],
    [{ wetG: '0' }, { wetG: { code: 'outOfBounds' } }],
    [{ dryingFrom: '2026-06-06' }, { dryingFrom: { code: 'beforePhase' } }],
    [{ curedOn: '2026-07-02' }, { curedOn: { code: 'inFuture' } }],
    [
      { dryingFrom: '2026-06-09', curingFrom: '2026-06-08' },
      { curingFrom: { code: 'beforeDrying' } },
    ],
    [
      { curingFrom: '2026-06-17', curedOn: '2026-06-16' },
      { curedOn: { code: 'beforeCuring' } },
    ],
  ])('refuses %o', (fields, problems) => {
    expect(read(fields)).toMatchObject({ value: undefined, problems })
  })

  test('is absent when every field is empty', () => {
    expect(
      read({ dryG: ' ' }, harvested({ dryG: 5 })).value.harvest
    ).toBeUndefined()
  })

  test('takes ounces, and leaves an untouched weight as it was', () => {
    const ounces = { ...STORED_UNITS, weightUnit: 'oz' }
    const { value } = read({ dryG: '2' }, harvested({ wetG: 250 }), ounces)
    expect(value.harvest).toEqual({ wetG: 250, dryG: 56.699 })
  })

  test('starts drying on the harvest day, unless that is long ago', () => {
    expect(harvestDraftOf(harvested(), '2026-06-08').dryingFrom).toBe(
      '2026-06-07'
    )
    expect(harvestDraftOf(harvested(), TODAY).dryingFrom).toBeUndefined()
  })
})

test.each([
  [{ dryingFrom: '2026-06-26' }, { name: 'drying', day: 6 }],
  [{ dryingFrom: '2026-06-07', dryG: 80 }, undefined],
  [
    { curingFrom: '2026-06-18', dryG: 80 },
    { name: 'curing', week: 2 },
  ],
  [{ curingFrom: '2026-06-17' }, { name: 'curing', week: 3 }],
  [{ curingFrom: '2026-06-17', curedOn: TODAY }, undefined],
  [{ wetG: 300 }, undefined],
])('the stage of %o is %o', (record, stage) => {
  expect(harvestStageOf(harvested(record), TODAY)).toEqual(stage)
})

describe('yield', () => {
  const weighed = [harvested({ dryG: 90 }), harvested({ dryG: 45.5 })]
  const reverted = aPlant({ harvest: { dryG: 70, dryingFrom: '2026-06-07' } })
  const ended = { ...reverted, ended: { date: '2026-06-08', reason: 'died' } }

  test('leaves out running and ended plants, whatever record they kept', () => {
    expect(weighingOf([...weighed, reverted, ended], 'dryG')).toEqual({
      grams: 135.5,
      plants: 2,
    })
    expect(weighingOf(weighed, 'wetG')).toBeUndefined()
    expect(harvestStageOf(reverted, TODAY)).toBeUndefined()
  })

  test('gives grams per watt only for one whole, weighed run', () => {
    const successor = harvested(
      { dryG: 60 },
      {
        since: { ...SINCE, harvested: '2026-08-10' },
        moves: [{ ...FROM_VEG_TENT, date: '2026-06-07' }],
      }
    )
    expect(gramsPerWattOf([...weighed, ended], 150)).toBe(0.9)
    expect(gramsPerWattOf(weighed, undefined)).toBe('noLamp')
    expect(gramsPerWattOf([...weighed, reverted], 150)).toBe('running')
    expect(gramsPerWattOf([...weighed, harvested()], 150)).toBe('unweighed')
    expect(gramsPerWattOf([ended], 150)).toBe('ended')
    expect(gramsPerWattOf([...weighed, successor], 150)).toBe('severalRuns')
  })
})
