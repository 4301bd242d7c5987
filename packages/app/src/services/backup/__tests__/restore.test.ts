import { aDiary, aGrow, anEntry, aPlant } from '@test/fixtures/records'
import { strFromU8 } from 'fflate'
import { describe, expect, test } from 'vitest'
import { inspectBackup } from '@/services/backup/inspect-backup'
import { mergeBackup } from '@/services/backup/merge-backup'
import { replaceWithBackup } from '@/services/backup/replace-with-backup'
import { undoReplace } from '@/services/backup/undo-replace'
import { keepCopies } from '@/services/recovery/keep-copies'
import {
  aPhone,
  launch,
  photoEntry,
  quietly,
  tentDiary,
  tentPhone,
} from './phone'

const APRIL = '2026-04-01T09:00:00.000+02:00'
const MAY = '2026-05-01T09:00:00.000+02:00'
const idsOf = (records) => records.map(({ id }) => id).sort()

test('a closed picker gives nothing; a picked file stays open until released', async () => {
  const phone = await tentPhone()
  expect(await phone.run(inspectBackup(quietly))).toBeUndefined()
  const { release } = await phone.inspect(await phone.zip())
  expect(phone.exchange.open.size).toBe(1)
  await phone.run(release)
  expect(phone.exchange.open.size).toBe(0)
})

test('the plans name what would change, and the later edit wins a merge', async () => {
  // An earlier clock face, but the later instant.
  const later = '2026-04-01T08:00:00.000-05:00'
  const old = await tentPhone({
    grows: [aGrow(), aGrow({ id: 'deleted' })],
    entries: [
      anEntry({ id: 'theirs', amountMl: 1, at: MAY, updatedAt: later }),
      anEntry({ id: 'ours', amountMl: 1 }),
    ],
  })
  const phone = await tentPhone({
    plants: [aPlant(), aPlant({ id: 'new' })],
    entries: ['theirs', 'ours'].map((id) =>
      anEntry({ id, amountMl: 2, updatedAt: APRIL })
    ),
  })
  const inspection = await phone.inspect(await old.zip())
  const { merge, replace, present } = inspection

  expect(present).toBe('inUse')
  expect(idsOf(merge.added.grows)).toEqual(['deleted'])
  expect(idsOf(merge.changed.entries)).toEqual(['theirs'])
  expect(Object.values(merge.removed).flat()).toEqual([])
  expect(idsOf(replace.added.grows)).toEqual(['deleted'])
  expect(idsOf(replace.changed.entries)).toEqual(['ours', 'theirs'])
  expect(idsOf(replace.removed.plants)).toEqual(['new'])

  await phone.run(mergeBackup(inspection, quietly))
  expect(await phone.diary()).toMatchObject({
    grows: [{ id: 'deleted' }, { id: 'tent' }],
    plants: [{ id: 'haze' }, { id: 'new' }],
    entries: [
      { id: 'ours', amountMl: 2 },
      { id: 'theirs', amountMl: 1, at: MAY },
    ],
  })
})

test('sensor hours follow the import that wins', async () => {
  const summary = { rows: 1, first: APRIL, last: APRIL }
  const withImport = (at) =>
    tentPhone({
      sensorImports: [
        {
          id: 'log',
          growId: 'tent',
          fileName: 'log.csv',
          sensor: 'Canopy',
          leafOffsetC: 0,
          ...summary,
          recent: summary,
          createdAt: APRIL,
          updatedAt: at,
        },
      ],
      sensorHours: [{ importId: 'log', at, ...summary }],
    })
  const [april, may] = [await withImport(APRIL), await withImport(MAY)]
  await may.restore(mergeBackup, await april.json())
  await april.restore(mergeBackup, await may.json())
  expect((await april.diary()).sensorHours).toMatchObject([{ at: MAY }])
})

describe.each([
  ['a merge', mergeBackup],
  ['a replace', replaceWithBackup],
])('%s', (_, how) => {
  test('on a new phone takes the backup’s settings, but not its gate or lock', async () => {
    const old = await tentPhone({
      settings: {
        language: 'de',
        tempUnit: 'F',
        appLock: true,
        updatedAt: APRIL,
      },
    })
    const settings = { language: 'en', ageConfirmedAt: MAY, updatedAt: MAY }
    const fresh = await aPhone(aDiary({ settings }))
    await fresh.restore(how, await old.zip())

    const diary = await old.diary()
    expect(await fresh.diary()).toEqual({
      ...diary,
      settings: { ...diary.settings, ageConfirmedAt: MAY, appLock: false },
    })
  })

  test('never turns the lock off', async () => {
    const old = await tentPhone({ settings: { theme: 'dark', updatedAt: MAY } })
    const phone = await tentPhone({ settings: { appLock: true } })
    await phone.restore(how, await old.json())
    const { settings } = await phone.diary()
    expect(settings).toMatchObject({ theme: 'dark', appLock: true })
  })

  test('renames a photo whose name is taken by other bytes', async () => {
    const old = await tentPhone({
      entries: [photoEntry('a', { id: 'theirs' })],
    })
    old.store.put('photos/a.jpg', 'other a')
    const phone = await tentPhone()
    await phone.restore(how, await old.zip())

    const { diary, files } = await phone.state()
    const { photoUri } = diary.entries.find(({ id }) => id === 'theirs')
    expect(strFromU8(files['photos/a.jpg'])).toBe('photo a')
    expect(strFromU8(files[`photos/${photoUri}`])).toBe('other a')
    expect(strFromU8(files[`thumbnails/${photoUri}`])).toBe('thumbnail a')
  })

  test('brings back photo files that the diary has lost', async () => {
    const old = await tentPhone()
    const phone = await aPhone(tentDiary())
    await phone.restore(how, await old.zip())
    expect(phone.contents()).toMatchObject(old.contents())
  })
})

test('a merge into a diary in use keeps its later settings and its backup date', async () => {
  const old = await tentPhone({ settings: { tempUnit: 'F', updatedAt: APRIL } })
  const phone = await tentPhone({ settings: { updatedAt: MAY } })
  const { settings } = await phone.diary()
  await phone.restore(mergeBackup, await old.zip())
  expect((await phone.diary()).settings).toEqual(settings)
})

test('an unreadable store can be replaced, but not merged into', async () => {
  const old = await tentPhone()
  const zip = await old.zip()
  const cut = [...old.storage.values].map(([key, v]) => [key, v.slice(0, 9)])
  const phone = launch(new Map(cut))
  const inspection = await phone.inspect(zip)

  expect(inspection.present).toBe('unreadable')
  const error = await phone.failure(mergeBackup(inspection, quietly))
  expect(error._tag).toBe('ReadError')
  await phone.run(replaceWithBackup(inspection, quietly))
  expect((await phone.diary()).entries).toEqual((await old.diary()).entries)
  expect(phone.contents()).toMatchObject(old.contents())
})

test('replacing a lost diary with an older backup can be undone', async () => {
  const old = await tentPhone()
  const zip = await old.zip()
  await old.repository(({ saveEntry }) => saveEntry(anEntry({ id: 'newer' })))
  await old.run(keepCopies)

  const phone = launch(new Map(), old.contents())
  await phone.restore(replaceWithBackup, zip)
  await phone.run(keepCopies)
  expect((await phone.diary()).entries).toHaveLength(3)
  await phone.run(undoReplace)
  expect(await phone.diary()).toEqual(await old.diary())
})
