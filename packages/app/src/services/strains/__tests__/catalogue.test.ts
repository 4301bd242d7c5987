import { createHash } from 'node:crypto'
import { Strain } from '@fanleaf/shared/strain/schema'
import { searchOver } from '@test/fixtures/strain-search'
import * as Effect from 'effect/Effect'
import * as Schema from 'effect/Schema'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { country } from '@/i18n/locales/en/country'
import { BundledCatalogue } from '@/services/strains/bundled-catalogue'
import { listCatalogue } from '@/services/strains/list-catalogue'

const listings = await Effect.runPromise(
  Effect.provide(listCatalogue, BundledCatalogue)
)
const strains = listings.map(({ strain }) => strain)
const search = searchOver(strains)
const names = (text) => search({ text }).listings.map(({ name }) => name.text)

// Plants and favorites point at these ids. New strains get new ids and a new row.
const ISSUED = [
  {
    first: 's0001',
    last: 's4108',
    sha256: 'c5bbabd4f03dafeb381ef0ab1ac828f1c2c72ea6abb757a164e41c259fb95e08',
  },
]

test('every id that was ever issued still names the same strain', () => {
  let covered = 0
  for (const { first, last, sha256 } of ISSUED) {
    const pairs = strains
      .filter(({ id }) => id >= first && id <= last)
      .map(({ id, name }) => `${id} ${name}`)
      .sort()
    expect(createHash('sha256').update(pairs.join('\n')).digest('hex')).toBe(
      sha256
    )
    covered += pairs.length
  }
  expect(covered).toBe(strains.length)
  expect(new Set(strains.map(({ id }) => id)).size).toBe(strains.length)
})

test('every record decodes to itself, which the app relies on', () => {
  expect(strains.length).toBeGreaterThan(4000)
  expect(Schema.decodeUnknownSync(Schema.Array(Strain))(strains)).toEqual(
    strains
  )
})

test('no two strains share a name, and no alias is another strain’s name', () => {
  const owners = new Map(listings.map((one) => [one.name.key, one]))
  const clashes = listings.flatMap((one) =>
    one.aliases.filter(({ key }) => (owners.get(key) ?? one) !== one)
  )
  expect(owners.size).toBe(strains.length)
  expect(clashes).toEqual([])
})

test('every origin has a translation', () => {
  expect(new Set(strains.flatMap(({ origin }) => origin ?? []))).toEqual(
    new Set(Object.keys(country))
  )
})

test.each([
  ['ak47', 'AK-47'],
  ['ak 47', 'AK-47'],
  ['og kush', 'OG Kush'],
  ['ogkush', 'OG Kush'],
  ['og ksuh', 'OG Kush'],
  ['gsc', 'Girl Scout Cookies'],
  ['GG#4', 'Gorilla Glue #4'],
  ['gorila glue', 'Gorilla Glue #4'],
  ['critical+', 'Critical Plus'],
  ['northern', 'Northern Lights'],
  ['nothern lights', 'Northern Lights'],
  ['white wdiow', 'White Widow'],
  ['blue d', 'Blue Dream'],
  ['jack herrer', 'Jack Herer'],
  ['amnesia haze auto', 'Amnesia Haze'],
  ['Blue Dream Feminized', 'Blue Dream'],
])('"%s" puts %s first', (text, name) => {
  expect(names(text)[0]).toBe(name)
})

test('"haze" finds all strains with haze in a name, and no others', () => {
  const hazes = strains.filter(({ name, aliases }) =>
    /haze/i.test(`${name} ${aliases}`)
  )
  expect(names('haze').sort()).toEqual(hazes.map(({ name }) => name).sort())
})

test('a producer finds all of its strains, however it is punctuated', () => {
  const theirs = strains.filter(({ producer }) => producer === "Barney's Farm")
  for (const text of ['barneys', 'Barney’s Farm', 'barney'])
    expect(names(text)).toEqual(
      expect.arrayContaining(theirs.map(({ name }) => name))
    )
})

test('gibberish finds nothing', () => {
  expect(['xyzzy', 'qwertyuiop', 'zzzzzz'].flatMap(names)).toEqual([])
})

test('any strain comes first for its own name', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...strains),
      ({ name }) => names(name)[0] === name
    ),
    { numRuns: 500 }
  )
})

test('any long name is found with a letter wrong', () => {
  const long = listings.filter(({ name }) => name.key.length >= 8)
  fc.assert(
    fc.property(fc.constantFrom(...long), fc.nat(7), ({ name }, at) => {
      expect(
        names(`${name.key.slice(0, at)}q${name.key.slice(at + 1)}`)
      ).toContain(name.text)
    })
  )
})
