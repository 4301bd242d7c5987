import { isDeepStrictEqual } from 'node:util'
import { MAX_NOTE_LENGTH } from '@fanleaf/shared/common/fields'
import { EMPTY_DIARY } from '@fanleaf/shared/diary/schema'
import { largeDiary, TEN_YEARS } from '@test/fixtures/large-diary'
import { aDiary, aGrow, anEntry, aPlant } from '@test/fixtures/records'
import { launch, valuesOf } from '@test/stand-ins/stored-diary'
import { expect, it } from 'vitest'
import { CORE_FOLDER, ROOT_KEY } from '@/services/store/format'
import { entriesFor, run, settle } from './harness'

const diary = largeDiary(TEN_YEARS)
const tenYears = await valuesOf(diary)

it('reopens 50,000 entries, also while a grow is being deleted', async () => {
  const { repository, values } = launch(new Map(tenYears))
  let whole
  const reading = run(repository.readAll).then((read) => {
    whole = read
  })
  await settle()
  await run(repository.deleteGrow(diary.grows.at(-1).id))
  expect(whole).toBeUndefined()

  await reading
  expect(whole.entries).toHaveLength(50_000)
  expect(isDeepStrictEqual(whole, diary)).toBe(true)
  const { id } = diary.plants.at(-1)
  expect([...values.keys()].filter((key) => key.includes(id))).toEqual([])
})

it('hands out nothing that was erased during the read', async () => {
  const { repository } = launch(new Map(tenYears))
  const reading = run(repository.readAll)
  await settle()
  await run(repository.erase)
  expect(await reading).toEqual(EMPTY_DIARY)
})

it('lets timers run while it replaces the diary', async () => {
  let ticks = 0
  const timer = setInterval(() => ticks++)
  await valuesOf(diary)
  clearInterval(timer)
  expect(ticks).toBeGreaterThan(2)
})

it('reads no chunk for a launch or for the photos in use', async () => {
  const { repository, hooks } = launch(new Map(tenYears))
  const read = []
  hooks.beforeRead = (key) => {
    if (key !== ROOT_KEY && !key.startsWith(CORE_FOLDER)) read.push(key)
  }
  const { digests } = await run(repository.getOutline)
  await settle()
  expect(digests.get(diary.plants[0].id).entryCount).toBe(312)
  expect(read).toEqual([])

  expect((await run(repository.listPhotosInUse)).size).toBe(3000)
  expect(read.filter((key) => !tenYears.get(key).endsWith('.jpg"]'))).toEqual(
    []
  )
})

it.each([
  ['ten years', diary],
  ['one plant of 20,000 entries', largeDiary({ entries: 20_000, photos: 900 })],
])('saves an entry with five short writes at %s', async (_, large) => {
  const values = large === diary ? new Map(tenYears) : await valuesOf(large)
  const { repository, hooks } = launch(values)
  const { plantId, at } = large.entries.at(-1)
  await run(repository.saveEntry(anEntry({ plantId, at })))

  const written = []
  hooks.beforeRead = (key) => expect.unreachable(key)
  hooks.beforeWrite = (_, text) => text && written.push(text)
  await run(repository.saveEntry(anEntry({ plantId, at })))
  expect(written).toHaveLength(5)
  expect(written.join('').length).toBeLessThan(60_000)
})

it.each(['a', '葉', '\u0001'])(
  'keeps every value within 256 KB with notes full of %j',
  async (letter) => {
    const note = letter.repeat(MAX_NOTE_LENGTH)
    const wordy = aDiary({
      grows: [aGrow()],
      plants: Array.from({ length: 40 }, (_, at) =>
        aPlant({ id: `p${at}`, harvest: { note } })
      ),
      entries: entriesFor('p0', 60, { note }),
    })
    const values = await valuesOf(wordy)
    for (const text of values.values())
      expect(Buffer.byteLength(text)).toBeLessThanOrEqual(256_000)
    expect(await run(launch(values).repository.readAll)).toEqual(wordy)
  }
)
