import { EMPTY_DIARY } from '@fanleaf/shared/diary/schema'
import { aGrow, anEntry } from '@test/fixtures/records'
import { launch, valuesOf } from '@test/stand-ins/stored-diary'
import { describe, expect, it } from 'vitest'
import { CORE_FOLDER, ROOT_KEY, seriesFolder } from '@/services/store/format'
import { sideKey } from '@/services/store/key-value'
import { failureOf, run, swept, twoGrows, unnamedKeys } from './harness'

const diary = twoGrows()
const sound = await valuesOf(diary)
const LEFTOVER = `${CORE_FOLDER}leftover`

const keysWhere = (test) => [...sound.keys()].filter(test)
const isPhotoList = (key) => sound.get(key).endsWith('.jpg"]')
const inHaze = (key) => key.startsWith(seriesFolder('entries', 'haze'))
const cutOff = (key) =>
  new Map(sound).set(key, sound.get(key).slice(0, sound.get(key).length / 2))
const reasonOf = async (read) => (await failureOf(read)).reason
const tagOf = async (write) => (await failureOf(write))._tag

describe('a value that a launch needs, cut off', () => {
  const keys = keysWhere(
    (key) => key === ROOT_KEY || key.startsWith(CORE_FOLDER)
  )

  it('is an error, and nothing is written or swept', async () => {
    expect(keys.length).toBeGreaterThan(8)
    for (const key of keys) {
      const damaged = cutOff(key).set(LEFTOVER, '[]')
      const { repository, values } = launch(new Map(damaged))
      expect(await reasonOf(repository.getOutline)).toBe('damaged')
      expect(await reasonOf(repository.listPhotosInUse)).toBe('damaged')
      expect(await tagOf(repository.saveGrow(aGrow()))).toBe('SaveError')
      await run(swept(repository))
      expect(values).toEqual(damaged)
    }
  })

  it('gives way to a restored diary', async () => {
    for (const key of keys) {
      const { repository, values } = launch(cutOff(key))
      await failureOf(repository.getOutline)
      await run(repository.replaceAll(diary))
      expect(await run(repository.readAll)).toEqual(diary)
      expect(values.size).toBe(sound.size)
    }
  })
})

describe("one of a plant's own values, cut off", () => {
  const keys = keysWhere((key) => inHaze(key) && !isPhotoList(key))

  it('fails that plant alone, which can still be deleted', async () => {
    expect(keys).toHaveLength(4)
    for (const key of keys) {
      const damaged = cutOff(key).set(`${key}-leftover`, '[]')
      const { repository, values } = launch(new Map(damaged))
      expect(await reasonOf(repository.listEntries('haze'))).toBe('damaged')
      expect(await reasonOf(repository.readAll)).toBe('damaged')
      expect(await tagOf(repository.saveEntry(anEntry()))).toBe('SaveError')
      expect(await run(repository.listPhotosInUse)).toContain('haze.jpg')
      expect(values).toEqual(damaged)

      await run(repository.saveEntry(anEntry({ plantId: 'kush' })))
      await run(repository.deletePlant('haze'))
      expect((await run(repository.readAll)).entries).toHaveLength(4)
      expect([...values.keys()].filter(inHaze)).toEqual([])
    }
  })

  it('costs no photo if it is the list of photos', async () => {
    const [key] = keysWhere((one) => inHaze(one) && isPhotoList(one))
    const { repository } = launch(cutOff(key))
    expect(await run(repository.listPhotosInUse)).toContain('haze.jpg')
  })
})

it('tells a newer format from damage, and leaves it alone', async () => {
  const newer = new Map(sound).set(ROOT_KEY, '{"format":2}')
  const { repository, values } = launch(new Map(newer))
  expect(await reasonOf(repository.getOutline)).toBe('newerFormat')
  expect(await tagOf(repository.saveGrow(aGrow()))).toBe('SaveError')
  expect(values).toEqual(newer)
})

it('loads on a second try when storage was unavailable', async () => {
  const { repository, hooks } = launch(new Map(sound))
  hooks.beforeRead = () => {
    throw new Error('The phone is locked')
  }
  expect(await reasonOf(repository.getOutline)).toBe('unavailable')
  hooks.beforeRead = undefined
  expect(await run(repository.readAll)).toEqual(diary)
})

it('is empty without a root, and sweeps nothing then', async () => {
  const rootless = new Map(sound)
  rootless.delete(ROOT_KEY)
  const { repository, values } = launch(new Map(rootless))
  expect(await run(repository.readAll)).toEqual(EMPTY_DIARY)
  await run(swept(repository))
  expect(values).toEqual(rootless)
})

it("sweeps only its own keys, and erases only the app's", async () => {
  const draft = sideKey('draft')
  const { repository, values, hooks } = launch(
    new Map([[draft, '{}'], ['other', '1'], [LEFTOVER, '[]'], ...sound])
  )
  await run(repository.getOutline)
  await run(swept(repository))
  expect(unnamedKeys(values)).toEqual([draft, 'other'])

  const removed = []
  hooks.beforeWrite = (key) => removed.push(key)
  await run(repository.erase)
  expect([...values.keys()]).toEqual(['other'])
  expect([removed[0], removed.at(-1)]).toEqual([ROOT_KEY, draft])
})

it.each([
  ['a commit', (repository) => repository.deleteGrow('tent')],
  ['a restore', (repository) => repository.replaceAll(EMPTY_DIARY)],
])(
  'takes back %s whose root was written and reported as failed',
  async (_, write) => {
    const { repository, values, hooks } = launch(new Map(sound))
    hooks.beforeWrite = (key, text) => {
      if (key !== ROOT_KEY) return
      hooks.beforeWrite = undefined
      values.set(key, text)
      throw new Error('The disk is full')
    }
    expect(await tagOf(write(repository))).toBe('SaveError')
    expect(values).toEqual(sound)
  }
)

describe('after another tab took over', () => {
  it('neither reads nor writes until it has loaded again', async () => {
    const first = launch(new Map(sound))
    await run(first.repository.listEntries('kush'))
    first.loseToAnotherTab()
    const save = ({ repository }) =>
      repository.saveEntry(anEntry({ plantId: 'kush' }))
    await run(save(launch(first.values)))

    expect(await reasonOf(first.repository.getOutline)).toBe('openElsewhere')
    expect(await tagOf(save(first))).toBe('SaveError')
    await run(first.store.takeOver)
    await run(save(first))
    expect(await run(first.repository.listEntries('kush'))).toHaveLength(5)
  })

  it('drops a commit that was under way, even with the lock back', async () => {
    const tab = launch(new Map(sound))
    tab.hooks.beforeWrite = () => {
      tab.loseToAnotherTab()
      run(tab.store.takeOver)
    }
    expect(await tagOf(tab.repository.deleteGrow('tent'))).toBe('SaveError')
    expect(await run(launch(tab.values).repository.readAll)).toEqual(diary)
  })
})
