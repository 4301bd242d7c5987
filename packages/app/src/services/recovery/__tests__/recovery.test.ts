import { arbitraryDiary } from '@test/fixtures/arbitrary-diary'
import { anEntry } from '@test/fixtures/records'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { aPhone, launch, photoEntry } from '@/services/backup/__tests__/phone'
import { getPendingUndo } from '@/services/backup/get-pending-undo'
import { listHeldPhotos } from '@/services/backup/held-photos'
import { mergeBackup } from '@/services/backup/merge-backup'
import { replaceWithBackup } from '@/services/backup/replace-with-backup'
import { exportRemains } from '@/services/recovery/export-remains'
import { findTrouble } from '@/services/recovery/find-trouble'
import { listFoundPhotos } from '@/services/recovery/found-photos'
import { mendDiary } from '@/services/recovery/mend-diary'
import { recoverDiary } from '@/services/recovery/recover-diary'
import { hour, twoGrows } from '@/services/store/__tests__/harness'
import { ROOT_KEY } from '@/services/store/format'
import {
  cutOff,
  holding,
  relaunch,
  snapshotPhone,
  stoppedAtEachWrite,
} from './device'

const recover = recoverDiary('Recovered')
const isRoot = (key) => key === ROOT_KEY
const save = (phone, entry) =>
  phone.repository(({ saveEntry }) => saveEntry(entry))

test('whichever values are cut off or lost, recovery and repair bring all back', async () => {
  const phone = await snapshotPhone(twoGrows(210))
  const diary = await phone.diary()
  const harm = fc.record({
    key: fc.constantFrom(...phone.storage.values.keys()),
    share: fc.option(fc.double({ min: 0, max: 0.99, noNaN: true })),
  })
  await fc.assert(
    fc.asyncProperty(
      fc.array(harm, { minLength: 1, maxLength: 5 }),
      async (harms) => {
        const harmed = relaunch(phone)
        for (const { key, share } of harms) {
          if (share === null) harmed.storage.values.delete(key)
          else cutOff(harmed, (one) => one === key, share)
        }
        await harmed.run((await harmed.run(findTrouble)) ? recover : mendDiary)
        expect(await relaunch(harmed).diary()).toEqual(diary)
      }
    )
  )
})

test.each([
  ['root', isRoot],
  ['top', holding('"collections"')],
])(
  'without a snapshot or its %s, any diary still gives up every list',
  (_, isHit) =>
    fc.assert(
      fc.asyncProperty(arbitraryDiary, async (diary) => {
        const phone = await aPhone(diary)
        const { settings: _settings, targets, ...lists } = await phone.diary()
        cutOff(phone, isHit)
        const next = relaunch(phone)
        await next.run(recover)
        expect(await next.diary()).toMatchObject({
          ...lists,
          targets: expect.arrayContaining(targets),
        })
      }),
      { numRuns: 25 }
    )
)

test('recovery keeps readable edits and deletions made after the snapshot', async () => {
  const phone = await snapshotPhone()
  await save(phone, anEntry({ id: 'late' }))
  await phone.repository(({ commit }) =>
    commit({
      remove: {
        todos: ['repot'],
        entries: [{ id: 'haze-3', plantId: 'haze', at: hour(3) }],
      },
    })
  )
  cutOff(phone, holding('"germinationDate"'))
  const next = relaunch(phone)
  await next.run(recover)
  expect(await next.diary()).toEqual(await phone.diary())
})

test('entries that lost their plant and grow are exported under new ones', async () => {
  const phone = await aPhone(twoGrows(20))
  cutOff(phone, holding('"createdAt"'), 0)
  const harmed = relaunch(phone)
  await harmed.run(exportRemains('Recovered'))
  expect(harmed.storage.values).toEqual(phone.storage.values)

  const other = launch()
  await other.restore(mergeBackup, harmed.exchange.sent[0].bytes)
  const { entries, plants } = await other.diary()
  expect(entries).toEqual((await phone.diary()).entries)
  expect(plants.map(({ name }) => name)).toEqual(['Recovered 1', 'Recovered 2'])
})

test('photos newer than the snapshot are kept, wherever recovery is stopped', async () => {
  const phone = await snapshotPhone(twoGrows(5))
  const diary = await phone.diary()
  phone.store.put('photos/late.jpg', 'late')
  await save(phone, photoEntry('late'))
  phone.storage.values.clear()

  await stoppedAtEachWrite(phone, recover, async (stopped) => {
    const next = relaunch(stopped)
    if (await next.run(findTrouble)) await next.run(recover)
    expect(await next.diary()).toEqual(diary)
    expect(await next.run(listFoundPhotos)).toMatchObject([
      { name: 'late.jpg' },
    ])
    expect(await next.run(listHeldPhotos)).toContain('late.jpg')
  })
})

async function withOneBadChunk() {
  const phone = await snapshotPhone()
  await save(phone, anEntry({ id: 'late', at: hour(999) }))
  await save(phone, anEntry({ id: 'elsewhere', plantId: 'kush' }))
  cutOff(phone, holding('"haze-7"'))
  return { phone: relaunch(phone), diary: await phone.diary() }
}

test('a repair keeps newer entries, wherever it is stopped', async () => {
  const { phone, diary } = await withOneBadChunk()
  await stoppedAtEachWrite(phone, mendDiary, async (stopped, { isWhole }) => {
    const next = relaunch(stopped)
    if (!isWhole) await next.run(mendDiary)
    expect(await next.diary()).toEqual(diary)
  })
})

test.each(['zip', 'json'])(
  'with one bad chunk a %s backup is whole',
  async (kind) => {
    const { phone, diary } = await withOneBadChunk()
    const other = launch()
    await other.restore(mergeBackup, await phone[kind]())
    expect((await other.diary()).entries).toEqual(diary.entries)
  }
)

test('with one bad chunk a backup can be merged, and a replace undone', async () => {
  const { phone, diary } = await withOneBadChunk()
  const backup = await (await aPhone(twoGrows(5))).json()
  const replaced = relaunch(phone)
  await phone.restore(mergeBackup, backup)
  await replaced.restore(replaceWithBackup, backup)
  expect((await phone.diary()).entries).toEqual(diary.entries)
  expect(await replaced.run(getPendingUndo)).not.toBeNull()
})

test('without a snapshot a repair keeps the entries before the cut', async () => {
  const phone = await aPhone(twoGrows(10))
  const [key, text] = [...phone.storage.values].find(([, one]) =>
    one.includes('"haze-7"')
  )
  phone.storage.values.set(key, text.slice(0, text.indexOf('"haze-7"')))
  const next = relaunch(phone)
  await next.run(mendDiary)
  expect((await next.diary()).entries).toEqual(
    (await phone.diary()).entries.filter(({ id }) => !/haze-[78]/.test(id))
  )
})
