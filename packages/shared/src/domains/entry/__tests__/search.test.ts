import { anEntry } from '@test/fixtures/records'
import { expect, test } from 'vitest'
import { searchEntries } from '../search'

const ENTRIES = [
  anEntry({ id: 'plain' }),
  anEntry({ id: 'noted', note: 'Große Blätter (unten), didn’t droop' }),
  anEntry({
    id: 'fed',
    type: 'feeding',
    product: 'Bloom',
    dosageMlPerL: 2,
    moreDoses: [{ product: 'CalMag', dosageMlPerL: 1 }],
    note: 'Half strength',
  }),
]

test.each([
  ['  ', ['plain', 'noted', 'fed']],
  ['BLOOM', ['fed']],
  ['mag half', ['fed']],
  ['grosse blatter', ['noted']],
  ["didn't", ['noted']],
  ['(unten', ['noted']],
  ['bloom droop', []],
  ['.*', []],
])('"%s" finds %j', (query, ids) => {
  expect(searchEntries(ENTRIES, query).map(({ id }) => id)).toEqual(ids)
})
