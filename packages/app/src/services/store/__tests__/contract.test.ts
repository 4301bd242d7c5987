import { EMPTY_DIARY } from '@fanleaf/shared/diary/schema'
import { digestOf } from '@fanleaf/shared/entry/digest'
import { aGrow, anEntry, aPlant } from '@test/fixtures/records'
import { memoryRepository } from '@test/stand-ins/memory-repository'
import { launch, repositoryOf, valuesOf } from '@test/stand-ins/stored-diary'
import { beforeEach, describe, expect, it } from 'vitest'
import {
  anHour,
  anImport,
  aTodo,
  entriesFor,
  failureOf,
  hour,
  run,
  twoGrows,
} from './harness'

const KINDS = {
  'the stand-in'(diary) {
    const { layer, failNextWrite } = memoryRepository(diary)
    const repository = repositoryOf(layer)
    return { repository, failNextWrite, reopen: () => repository }
  },
  async 'the key-value store'(diary) {
    const { repository, hooks, values } = launch(await valuesOf(diary))
    const failNextWrite = () => {
      hooks.beforeWrite = () => {
        hooks.beforeWrite = undefined
        throw new Error('The disk is full')
      }
    }
    const reopen = () => launch(new Map(values)).repository
    return { repository, failNextWrite, reopen }
  },
}

const ids = (records) => records.map(({ id }) => id)

describe.each(Object.keys(KINDS))('%s', (kind) => {
  const diary = twoGrows()
  let repository
  let failNextWrite
  let reopen
  const commit = (change) => run(repository.commit(change))
  const stored = () => run(reopen().readAll)
  const entriesOf = (plantId) => run(reopen().listEntries(plantId))

  beforeEach(async () => {
    ;({ repository, failNextWrite, reopen } = await KINDS[kind](diary))
  })

  it('gives back the diary it was given', async () => {
    expect(await stored()).toEqual(diary)
  })

  it('keeps lists in the order of insertion, edits in place', async () => {
    await run(repository.saveGrow(aGrow({ id: 'attic' })))
    await run(repository.saveGrow(aGrow({ name: 'Big tent' })))
    const grows = await run(reopen().getGrows)
    expect(ids(grows)).toEqual(['tent', 'balcony', 'attic'])
    expect(grows[0].name).toBe('Big tent')
  })

  it('drops undefined fields, in memory as in storage', async () => {
    await commit({
      settings: { theme: 'dark', ageConfirmedAt: undefined },
      put: { entries: [anEntry({ at: hour(999), note: undefined })] },
    })
    for (const one of [repository, reopen()]) {
      const { settings } = await run(one.getOutline)
      expect(settings).toStrictEqual({ ...EMPTY_DIARY.settings, theme: 'dark' })
      expect((await run(one.listEntries('haze')))[0]).not.toHaveProperty('note')
    }
  })

  it('orders entries by instant, whatever their offset', async () => {
    const entries = [
      anEntry({ id: 'later', at: '2026-06-01T20:00:00.000-10:00' }),
      anEntry({ id: 'earlier', at: '2026-06-02T08:00:00.000+14:00' }),
    ]
    await commit({ put: { entries } })
    expect(ids(await entriesOf('haze')).slice(0, 2)).toEqual(ids(entries))
  })

  it('moves an entry whose time changed', async () => {
    await run(repository.saveEntry(anEntry({ id: 'haze-3', at: hour(999) })))
    const entries = await entriesOf('haze')
    expect(entries).toHaveLength(450)
    expect(entries[0].id).toBe('haze-3')
  })

  it('keeps the order of equal instants through edits and a restore', async () => {
    const entries = entriesFor('tie', 450, { plantId: 'kush', at: hour(9) })
    await commit({ put: { entries: entries.slice(0, -1) } })
    await commit({
      put: { entries: [entries.at(-1), { ...entries[5], ph: 6 }] },
    })
    await run(repository.replaceAll(await stored()))
    expect(ids(await entriesOf('kush')).slice(0, 450)).toEqual(
      ids(entries).reverse()
    )
  })

  it('lists sensor hours oldest first, one for each hour', async () => {
    const sensorHours = [
      { ...anHour('march', 1), rows: 7 },
      anHour('march', -4),
    ]
    await commit({ put: { sensorHours } })
    expect(await run(reopen().listSensorHours('march'))).toEqual([
      sensorHours[1],
      anHour('march', 0),
      sensorHours[0],
    ])
  })

  it('derives the digest after an add, an edit and a delete', async () => {
    const entry = anEntry({ at: hour(999), ph: 6.1 })
    for (const change of [
      { put: { entries: [entry, anEntry({ at: hour(4), ph: 5.8 })] } },
      { put: { entries: [{ ...entry, ph: 6.6 }] } },
      { remove: { entries: [entry] } },
    ]) {
      await commit(change)
      const { digests } = await run(reopen().getOutline)
      expect(digests.get('haze')).toEqual(digestOf(await entriesOf('haze')))
    }
  })

  it('deletes a grow with all that belongs to it', async () => {
    await run(repository.deleteGrow('tent'))
    expect(await stored()).toEqual({
      ...diary,
      grows: diary.grows.slice(1),
      plants: diary.plants.slice(1),
      todos: diary.todos.slice(1),
      entries: diary.entries.slice(450),
      sensorImports: [],
      sensorHours: [],
    })
    expect(await run(reopen().listPhotosInUse)).toEqual(new Set(['kush.jpg']))
    expect((await run(reopen().getOutline)).digests.get('haze')).toBeUndefined()
  })

  it('keeps the entries of a plant that had left the deleted grow', async () => {
    await run(repository.savePlant(aPlant({ growId: 'balcony' })))
    await run(repository.deleteGrow('tent'))
    expect(await entriesOf('haze')).toHaveLength(450)
  })

  it('applies removals before puts', async () => {
    const put = { plants: [aPlant()], entries: [anEntry()] }
    await commit({ remove: { plants: ['haze'] }, put })
    expect(await entriesOf('haze')).toEqual(put.entries)
  })

  it('keeps the identity of what a commit left alone', async () => {
    const parts = async () => {
      const { plants, settings, digests } = await run(repository.getOutline)
      const entries = await run(repository.listEntries('kush'))
      const hours = await run(repository.listSensorHours('march'))
      return [plants, settings, digests.get('kush'), entries, hours]
    }
    const before = await parts()
    await commit({ put: { grows: [aGrow()], entries: [anEntry()] } })
    for (const [at, part] of (await parts()).entries())
      expect(part).toBe(before[at])
  })

  it('loses none of several commits made at once', async () => {
    const entries = entriesFor('rush', 20, { plantId: 'kush' })
    await Promise.all(entries.map((entry) => run(repository.saveEntry(entry))))
    expect(await entriesOf('kush')).toHaveLength(23)
  })

  it.each([
    ['a number that is none', { entries: [anEntry({ ph: Number.NaN })] }],
    ['a time that is none', { entries: [anEntry({ at: 'noon' })] }],
    ['an empty name', { grows: [aGrow({ name: '' })] }],
    ['an entry without plant', { entries: [anEntry({ plantId: 'gone' })] }],
    ['a plant without grow', { plants: [aPlant({ growId: 'gone' })] }],
    ['a to-do without grow', { todos: [aTodo('top', 'gone')] }],
    ['an import without grow', { sensorImports: [anImport('may', 'gone')] }],
    ['an hour without import', { sensorHours: [anHour('gone', 0)] }],
  ])('refuses %s, and the rest of that commit', async (_, put) => {
    for (const write of [
      repository.commit({ settings: { theme: 'dark' }, put }),
      repository.replaceAll({ ...diary, ...put }),
    ])
      expect((await failureOf(write))._tag).toBe('SaveError')
    expect(await run(repository.readAll)).toEqual(diary)
    expect(await stored()).toEqual(diary)
  })

  it('changes nothing on a failed write, and takes the next', async () => {
    failNextWrite()
    const deletion = repository.deletePlant('kush')
    expect((await failureOf(deletion))._tag).toBe('SaveError')
    expect(await run(repository.readAll)).toEqual(diary)
    await run(deletion)
    expect(ids((await stored()).plants)).toEqual(['haze'])
  })

  it('is as new after erasing', async () => {
    await run(repository.getOutline)
    await run(repository.erase)
    expect(await run(repository.readAll)).toEqual(EMPTY_DIARY)
    await run(repository.saveGrow(aGrow()))
    expect(await stored()).toEqual({ ...EMPTY_DIARY, grows: [aGrow()] })
  })
})
