import { searchOver } from '@test/fixtures/strain-search'
import { anOwnStrain, aStrainNote, STRAINS } from '@test/fixtures/strains'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { readPotencyRange } from '../potency-range'
import { matchedAliasOf } from '../relevance'
import { SORTS } from '../search'

const search = searchOver(STRAINS)
const ids = (criteria) => search(criteria).ids

test('"haze" finds every name with haze in it, whole words first', () => {
  expect(ids({ text: 'haze' })).toEqual(['silver', 'amnesia', 'berry', 'dela'])
})

test.each([
  ['  AK 47 ', 'ak'],
  ['a.k.47', 'ak'],
  ['creme brulee', 'creme'],
  ['Nörthern-Lights', 'northern'],
  ['haze super', 'silver'],
  ['sensi', 'northern'],
  ['sensi north', 'northern'],
  ['hazem', 'zebra'],
])('"%s" matches as typed', (text, id) => {
  expect(search({ text })).toMatchObject({ ids: [id], isNearMiss: false })
})

test.each([
  ['nothern lights', 'northern'],
  ['nothernlights', 'northern'],
  ['amensia', 'amnesia'],
  ['senzi seeds', 'northern'],
])('"%s" is a near miss', (text, id) => {
  expect(search({ text })).toMatchObject({ ids: [id], isNearMiss: true })
})

test('a filter that hides every match lets no near miss in', () => {
  expect(search({ text: 'hazeberry', genetics: 'indica' })).toMatchObject({
    ids: [],
    isNearMiss: false,
    hiddenByFilters: 1,
  })
})

test('names the alias that matched only where the name does not', () => {
  const aliasFor = (text) => {
    const { listings, query } = search({ text })
    return matchedAliasOf(listings[0], query)
  }
  expect(['gsc', 'g'].map(aliasFor)).toEqual(['GSC', undefined])
})

test('a chosen sort overrules relevance, with unknown values last', () => {
  expect(ids({ text: 'haze', sort: 'name' })).toEqual([
    'amnesia',
    'dela',
    'berry',
    'silver',
  ])
  expect(ids({ text: 'haze', sort: 'thcPct' })).toEqual([
    'amnesia',
    'silver',
    'dela',
    'berry',
  ])
  expect(ids({ sort: 'cbdPct' }).slice(0, 5)).toEqual([
    'creme',
    'silver',
    'amnesia',
    'northern',
    'ak',
  ])
})

test('a range includes its ends, and no unknown value', () => {
  expect(ids({ thcPct: { min: 20, max: 21 } })).toEqual(['amnesia', 'silver'])
  expect(ids({ cbdPct: { max: 0.1 } })).toEqual(['amnesia', 'northern'])
})

test('the grower’s rating replaces the estimate in sorting', () => {
  const notes = [
    aStrainNote('northern', { rating: 1 }),
    aStrainNote('berry', { rating: 5 }),
    aStrainNote('silver', { note: 'Tall' }),
  ]
  const { ids } = searchOver(STRAINS, { notes })({ sort: 'rating' })
  expect(ids.slice(0, 5)).toEqual([
    'berry',
    'silver',
    'ak',
    'amnesia',
    'northern',
  ])
})

test('own strains are found in any script, and through a typo', () => {
  const own = [anOwnStrain(), anOwnStrain({ id: 'taiga', name: 'Тайга' })]
  const found = (text) => searchOver(STRAINS, { own })({ text }).ids
  expect(['gardn cross', 'тай'].map(found)).toEqual([['own'], ['taiga']])
})

test('any text can be searched, and the sort never changes what is found', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
      (text) => {
        const own = [anOwnStrain({ name: text })]
        const [first, ...others] = SORTS.map((sort) =>
          searchOver(STRAINS, { own })({ text, sort }).ids.sort()
        )
        expect(first).toContain('own')
        for (const other of others) expect(other).toEqual(first)
      }
    )
  )
})

test('a range is read as typed, and refused when upside down', () => {
  expect(readPotencyRange({ min: ' 0,5', max: '' }).value).toEqual({ min: 0.5 })
  expect(readPotencyRange({ min: '20', max: '10' }).problems).toEqual({
    min: { code: 'minNotBelowMax' },
  })
})
