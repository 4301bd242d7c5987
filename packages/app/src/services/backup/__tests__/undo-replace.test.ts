import { momentAt } from '@fanleaf/shared/calendar/moment'
import { aDiary, aGrow, anEntry, aPlant } from '@test/fixtures/records'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { dropExpiredUndo } from '@/services/backup/drop-expired-undo'
import { getPendingUndo } from '@/services/backup/get-pending-undo'
import { listHeldPhotos } from '@/services/backup/held-photos'
import { replaceWithBackup } from '@/services/backup/replace-with-backup'
import { undoReplace } from '@/services/backup/undo-replace'
import { aPhone, tentPhone } from './phone'

const june = (day, minute = 0) => new Date(2026, 5, day, 12, minute)

beforeEach(() => void vi.setSystemTime(june(1)))
afterEach(() => vi.useRealTimers())

async function replace(phone, id) {
  const other = aDiary({
    grows: [aGrow({ id })],
    plants: [aPlant({ id, growId: id })],
    entries: [anEntry({ id, plantId: id })],
  })
  await phone.restore(replaceWithBackup, await (await aPhone(other)).zip())
}

test('a replace can be undone for seven days, and holds its photos that long', async () => {
  const phone = await tentPhone()
  await replace(phone, 'balcony')

  vi.setSystemTime(june(8, -1))
  await phone.run(dropExpiredUndo)
  expect(await phone.run(getPendingUndo)).toEqual({
    replacedAt: momentAt(june(1)),
    expiresAt: momentAt(june(8)),
  })
  expect(await phone.run(listHeldPhotos)).toEqual(new Set(['a.jpg', 'b.jpg']))

  vi.setSystemTime(june(8))
  expect((await phone.failure(undoReplace))._tag).toBe('NothingToUndo')
  expect(await phone.run(listHeldPhotos)).toEqual(new Set())
  await phone.run(dropExpiredUndo)
  expect(phone.store.namesIn('undo')).toEqual([])
})

test('two replaces are undone one after the other', async () => {
  const phone = await tentPhone()
  const before = await phone.state()
  await replace(phone, 'balcony')
  await replace(phone, 'garden')

  await phone.run(undoReplace)
  expect((await phone.diary()).grows).toMatchObject([{ id: 'balcony' }])
  await phone.run(undoReplace)
  expect(await phone.state()).toEqual(before)
})

test('an undo keeps what was written since, with its plant and grow', async () => {
  const phone = await tentPhone()
  await replace(phone, 'balcony')
  vi.setSystemTime(june(3))
  const updatedAt = momentAt(june(2))
  await phone.repository(({ saveEntry }) =>
    saveEntry(anEntry({ id: 'since', plantId: 'balcony', updatedAt }))
  )

  await phone.run(undoReplace)
  expect(await phone.diary()).toMatchObject({
    grows: [{ id: 'balcony' }, { id: 'tent' }],
    plants: [{ id: 'balcony' }, { id: 'haze' }],
    entries: [{ id: 'a' }, { id: 'b' }, { id: 'since' }, { id: 'water' }],
  })
})

test.each([
  ['set back', { written: june(-30), undone: june(-29) }],
  ['ahead for a while', { written: june(5), undone: june(2) }],
])('an undo keeps what was written with the clock %s', async (_, clock) => {
  const phone = await tentPhone()
  const { entries } = await phone.diary()
  await replace(phone, 'balcony')
  const updatedAt = momentAt(clock.written)
  const since = anEntry({ plantId: 'balcony', updatedAt })
  await phone.repository(({ saveEntry }) => saveEntry(since))

  vi.setSystemTime(clock.undone)
  await phone.run(undoReplace)
  expect((await phone.diary()).entries).toEqual(
    expect.arrayContaining([...entries, since])
  )
})

test('a backup that seems to lie ahead of the clock doesn’t pass for an edit', async () => {
  const named = (name, day) => ({
    grows: [aGrow({ name, updatedAt: momentAt(june(day)) })],
  })
  const phone = await tentPhone(named('Newer', 3))
  const zip = await (await tentPhone(named('Older', 2))).zip()
  await phone.restore(replaceWithBackup, zip)

  await phone.run(undoReplace)
  expect(await phone.diary()).toMatchObject(named('Newer', 3))
})

test('an undo that can’t be saved stays on offer', async () => {
  const phone = await tentPhone()
  await replace(phone, 'balcony')
  phone.storage.hooks.beforeWrite = () => {
    throw new Error('The disk is full')
  }
  expect((await phone.failure(undoReplace))._tag).toBe('SaveError')
  expect(await phone.run(getPendingUndo)).not.toBeNull()
})
