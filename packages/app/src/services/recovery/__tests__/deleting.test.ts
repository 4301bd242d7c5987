import { aPlant } from '@test/fixtures/records'
import { expect, test } from 'vitest'
import { launch, sorted } from '@/services/backup/__tests__/phone'
import { replaceWithBackup } from '@/services/backup/replace-with-backup'
import { undoReplace } from '@/services/backup/undo-replace'
import { deleteEntries } from '@/services/entries/delete-entries'
import { revertEntries } from '@/services/entries/revert-entries'
import { deleteGrow } from '@/services/grows/delete-grow'
import { sweepPhotos } from '@/services/photos/sweep-photos'
import { deletePlant } from '@/services/plants/delete-plant'
import { findTrouble } from '@/services/recovery/find-trouble'
import { keepCopies } from '@/services/recovery/keep-copies'
import { mendDiary } from '@/services/recovery/mend-diary'
import { readRemains } from '@/services/recovery/read-remains'
import { removeImport } from '@/services/sensors/remove-import'
import { deleteAllData } from '@/services/settings/delete-all-data'
import { swept, twoGrows } from '@/services/store/__tests__/harness'
import { ROOT_KEY } from '@/services/store/format'
import { sideKey } from '@/services/store/key-value'
import {
  cutOff,
  everyText,
  holding,
  relaunch,
  snapshotPhone,
  stoppedAtEachWrite,
} from './device'

/** Kush is in the store, in both snapshots and in a pending undo. */
async function withEveryCopy() {
  const phone = await snapshotPhone(twoGrows(5))
  await phone.restore(replaceWithBackup, await phone.json())
  await phone.run(keepCopies)
  return phone
}

const plantsOf = ({ plants }) => plants.map(({ id }) => id)

test.each([
  ['grow', deleteGrow('balcony'), /kush|balcony/],
  ['plant', deletePlant('kush'), /kush/],
])(
  'a deleted %s leaves no trace, wherever that is stopped',
  async (_, deletion, trace) => {
    const phone = await withEveryCopy()
    const before = await phone.diary()
    await stoppedAtEachWrite(phone, deletion, async (stopped, { isWhole }) => {
      if (isWhole) expect(everyText(stopped)).not.toMatch(trace)
      const next = relaunch(stopped)
      const isKept = plantsOf(await next.diary()).includes('kush')
      await next.run(keepCopies)
      await next.run(sweepPhotos)
      await next.repository(swept)
      if (!isKept) {
        expect(everyText(next)).not.toMatch(trace)
        const emptied = launch(new Map(), stopped.contents())
        expect(plantsOf(await emptied.run(readRemains('Lost')))).toEqual([
          'haze',
        ])
      }
      await next.run(undoReplace)
      expect((await next.diary()).entries).toEqual(
        before.entries.filter(({ plantId }) => isKept || plantId === 'haze')
      )
    })
  }
)

async function withDeletedEntry() {
  const phone = await snapshotPhone(twoGrows(5))
  const entry = (await phone.diary()).entries.find(({ id }) => id === 'haze-2')
  await phone.run(deleteEntries([entry]))
  return { phone, entry }
}

const fromSnapshots = (phone) =>
  launch(new Map(), phone.contents()).run(readRemains('Lost')).then(sorted)

test('a deleted entry or import is never recovered, and leaves both snapshots', async () => {
  const { phone } = await withDeletedEntry()
  await phone.run(removeImport('march'))
  expect(await fromSnapshots(phone)).toEqual(await phone.diary())
  await phone.run(keepCopies)
  expect(everyText(phone)).not.toMatch(/haze-2|march/)
})

test('a repair leaves out an entry deleted after the last sound copy', async () => {
  const { phone } = await withDeletedEntry()
  const diary = await phone.diary()
  expect(cutOff(phone, holding('"haze-1"'), 0)).toBe(1)
  const next = relaunch(phone)
  await next.run(keepCopies)
  await next.run(mendDiary)
  expect(await next.diary()).toEqual(diary)
})

test('an entry whose deletion was undone is in the next snapshot', async () => {
  const { phone, entry } = await withDeletedEntry()
  await phone.run(revertEntries({ before: [entry], after: [] }))
  await phone.run(keepCopies)
  expect(await fromSnapshots(phone)).toEqual(await phone.diary())
})

test('a damaged plant can be deleted', async () => {
  const phone = await snapshotPhone(twoGrows(5))
  cutOff(
    phone,
    (key, text) => key.includes('entries/kush') && holding('"type"')(key, text)
  )
  const next = relaunch(phone)
  await next.run(deletePlant('kush'))
  expect(everyText(next)).not.toMatch(/kush/)
})

test('an undo keeps a plant that moved out of a grow before it was deleted', async () => {
  const phone = await withEveryCopy()
  const { entries } = await phone.diary()
  await phone.repository(({ savePlant }) => savePlant(aPlant({ id: 'kush' })))
  await phone.run(deleteGrow('balcony'))
  await phone.run(undoReplace)
  expect(await phone.diary()).toMatchObject({
    entries,
    grows: [{ id: 'tent' }],
  })
})

test('an interrupted "Delete all data" finishes at the next launch, without recovery', async () => {
  const phone = await withEveryCopy()
  phone.storage.values.set(sideKey('draft'), 'half a note')
  await stoppedAtEachWrite(
    phone,
    deleteAllData,
    async (stopped, { allowed }) => {
      const next = relaunch(stopped)
      expect(await next.run(findTrouble)).toBeNull()
      const left = allowed === 0 ? phone : launch()
      expect(next.storage.values).toEqual(left.storage.values)
      expect(next.contents()).toEqual(left.contents())
    }
  )
})

test('"Delete all data" works on a full disk', async () => {
  const phone = await withEveryCopy()
  phone.storage.hooks.beforeWrite = (_, text) => {
    if (text !== undefined) throw new Error('The disk is full')
  }
  await phone.run(deleteAllData)
  expect([phone.storage.values.size, phone.store.files.size]).toEqual([0, 0])
})

test('a "Delete all data" that was refused is not finished later', async () => {
  const phone = await withEveryCopy()
  const before = await phone.state()
  phone.storage.hooks.beforeWrite = (key) => {
    if (key === ROOT_KEY) throw new Error('Refused')
  }
  expect((await phone.failure(deleteAllData))._tag).toBe('SaveError')
  const next = relaunch(phone)
  await next.run(findTrouble)
  expect(await next.state()).toEqual(before)
})
