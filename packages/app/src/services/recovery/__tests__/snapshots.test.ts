import { arbitraryDiary } from '@test/fixtures/arbitrary-diary'
import { anEntry } from '@test/fixtures/records'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { aPhone, launch } from '@/services/backup/__tests__/phone'
import { findTrouble } from '@/services/recovery/find-trouble'
import { keepCopies } from '@/services/recovery/keep-copies'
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

const save = (phone, id, plantId = 'haze') =>
  phone.repository(({ saveEntry }) =>
    saveEntry(anEntry({ id, plantId, at: hour(999) }))
  )

async function fromSnapshotAlone(phone) {
  const emptied = launch(new Map(), phone.contents())
  expect(await emptied.run(findTrouble)).toMatchObject({ reason: 'emptied' })
  await emptied.run(recoverDiary('Recovered'))
  return emptied.diary()
}

test('any diary comes back whole from its snapshot', () =>
  fc.assert(
    fc.asyncProperty(arbitraryDiary, async (diary) => {
      const phone = await aPhone(diary)
      await phone.run(keepCopies)
      expect(await fromSnapshotAlone(phone)).toEqual(await phone.diary())
    }),
    { numRuns: 25 }
  ))

test('a fresh install is no trouble, and gets no snapshot', async () => {
  const phone = launch()
  await phone.run(keepCopies)
  expect(await phone.run(findTrouble)).toBeNull()
  expect(phone.contents()).toEqual({})
})

test('both snapshots follow a save, and copy only what changed', async () => {
  const phone = await snapshotPhone()
  const written = async () => {
    const before = phone.contents()
    await phone.run(keepCopies)
    const after = phone.contents()
    return Object.keys(after)
      .filter((path) => after[path] !== before[path])
      .sort()
  }
  expect(await written()).toEqual([])
  await save(phone, 'late', 'kush')
  expect(await written()).toEqual(
    ['a', 'b'].flatMap((slot) => [
      expect.stringMatching(`^snapshots/${slot}.*part$`),
      `snapshots/${slot}.head.json`,
    ])
  )
})

test.each([
  ['empty', (phone) => phone.storage.values.clear()],
  ['damaged', (phone) => cutOff(phone, holding('Spring tent'))],
])('a store that is %s leaves the snapshots as they are', async (_, harm) => {
  const phone = await snapshotPhone()
  await save(phone, 'late')
  const before = phone.contents()
  harm(phone)
  await phone.run(keepCopies)
  expect(phone.contents()).toEqual(before)
})

test('a chunk that goes bad never reaches a snapshot', async () => {
  const phone = await snapshotPhone()
  expect(cutOff(phone, holding('"haze-7"'))).toBe(1)
  for (const id of ['one', 'two', 'three']) {
    await save(phone, id)
    await phone.run(keepCopies)
  }
  expect(await fromSnapshotAlone(phone)).toEqual(await phone.diary())
})

test('a plant whose new chunk is bad keeps its copy, and the others move on', async () => {
  const phone = await snapshotPhone()
  await save(phone, 'lost')
  cutOff(phone, holding('"lost"'))
  for (const id of ['one', 'two']) {
    await save(phone, id, 'kush')
    await phone.run(keepCopies)
  }
  const { entries } = await phone.diary()
  expect((await fromSnapshotAlone(phone)).entries).toEqual(
    entries.filter(({ id }) => id !== 'lost')
  )
})

test('one snapshot stands in for any bad file of the other', async () => {
  const phone = await snapshotPhone(twoGrows(20))
  for (const [path, bytes] of Object.entries(phone.contents())) {
    const harmed = relaunch(phone)
    harmed.store.put(path, bytes.slice(0, bytes.length / 2))
    expect(await fromSnapshotAlone(harmed)).toEqual(await phone.diary())
  }
})

test('a snapshot stopped at any write leaves the old diary or the new', async () => {
  const phone = await snapshotPhone(twoGrows(20))
  const before = await phone.diary()
  await save(phone, 'late')
  await save(phone, 'later', 'kush')
  const after = await phone.diary()
  await stoppedAtEachWrite(phone, keepCopies, async (stopped) => {
    expect([before, after]).toContainEqual(await fromSnapshotAlone(stopped))
    const next = relaunch(stopped)
    await next.run(keepCopies)
    expect(await fromSnapshotAlone(next)).toEqual(after)
    expect(next.store.files.size).toBe(phone.store.files.size)
  })
})

test('a newer format is told apart, in the store or in a snapshot', async () => {
  const phone = relaunch(await snapshotPhone())
  phone.storage.values.set(ROOT_KEY, '{"format":2}')
  expect(await phone.run(findTrouble)).toMatchObject({ reason: 'newerFormat' })

  const head = '{"format":2,"settings":{"appLock":true}}'
  const emptied = launch(new Map(), { 'snapshots/a.head.json': head })
  expect(await emptied.run(findTrouble)).toMatchObject({
    reason: 'newerFormat',
    appLock: true,
  })
})
