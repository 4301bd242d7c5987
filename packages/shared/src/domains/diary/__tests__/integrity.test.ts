import { largeDiary } from '@test/fixtures/large-diary'
import { expect, it } from 'vitest'
import { integrityErrorOf } from '../integrity'

const diary = largeDiary({ grows: 2, entries: 10, sensorHours: 3 })

it('finds nothing in a sound diary', () => {
  expect(integrityErrorOf(diary)).toBeUndefined()
})

it.each([
  ['grows', 'plants'],
  ['plants', 'entries'],
  ['sensorImports', 'sensorHours'],
])('finds that a diary without %s has orphaned %s', (owners, list) => {
  expect(integrityErrorOf({ ...diary, [owners]: [] })).toMatchObject({
    flaw: 'orphan',
    list,
  })
})

it.each(['grows', 'targets', 'sensorHours'])(
  'finds a key twice in %s',
  (list) => {
    const doubled = { ...diary, [list]: [...diary[list], diary[list][0]] }
    expect(integrityErrorOf(doubled)).toMatchObject({ flaw: 'duplicate', list })
  }
)

it('finds one entry id under two plants', () => {
  const [entry] = diary.entries
  const entries = [entry, { ...entry, plantId: diary.plants[1].id }]
  expect(integrityErrorOf({ ...diary, entries })).toMatchObject({
    flaw: 'duplicate',
    key: entry.id,
  })
})
