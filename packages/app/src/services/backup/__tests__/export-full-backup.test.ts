import { anEntry } from '@test/fixtures/records'
import * as Exit from 'effect/Exit'
import { strFromU8, unzipSync } from 'fflate'
import { expect, test } from 'vitest'
import { exportFullBackup } from '@/services/backup/export-full-backup'
import { mergeBackup } from '@/services/backup/merge-backup'
import {
  aPhone,
  photoEntry,
  photoFiles,
  quietly,
  tentDiary,
  tentPhone,
} from './phone'

const lastBackupOf = async (phone) =>
  (await phone.diary()).settings.lastFullBackupAt

test('a full backup is a plain zip of the diary and the photos it shows', async () => {
  const phone = await aPhone(tentDiary(), photoFiles('a', 'b', 'deleted'))
  const zip = unzipSync(await phone.zip())

  expect(phone.exchange.sent[0].name).toMatch(/^fanleaf-backup-[\d-]+\.zip$/)
  expect(Object.keys(zip).sort()).toEqual(
    ['diary.json', ...Object.keys(photoFiles('a', 'b'))].sort()
  )
  expect(strFromU8(zip['photos/b.jpg'])).toBe('photo b')
  const { exportedAt } = JSON.parse(strFromU8(zip['diary.json']))
  expect(await lastBackupOf(phone)).toBe(exportedAt)
})

test('a missing photo is reported, and stops neither backup nor restore', async () => {
  const phone = await aPhone(tentDiary(), photoFiles('a'))
  const counts = { photoCount: 1, missingPhotoCount: 1 }
  expect(await phone.run(exportFullBackup(quietly))).toMatchObject(counts)
  const fresh = await aPhone()
  expect(await fresh.inspect(phone.exchange.sent[0].bytes)).toMatchObject(
    counts
  )
})

test.each(['failed', 'cancelled'])(
  'an export that is %s says so, and the last backup stays',
  async (reason) => {
    const phone = await tentPhone()
    phone.exchange.failNextSend(reason)
    const error = await phone.failure(exportFullBackup(quietly))
    expect(error).toMatchObject({ _tag: 'ExportError', reason })
    expect(await lastBackupOf(phone)).toBeUndefined()
  }
)

test('an interrupted backup sends nothing', async () => {
  const phone = await tentPhone()
  expect(Exit.hasInterrupts(await phone.cancelling(exportFullBackup))).toBe(
    true
  )
  expect(phone.exchange.sent).toEqual([])
  expect(await lastBackupOf(phone)).toBeUndefined()
})

test('a JSON export is no full backup', async () => {
  const phone = await tentPhone()
  await phone.json()
  expect(await lastBackupOf(phone)).toBeUndefined()
})

test('2,000 entries and 300 photos report progress by the percent', async () => {
  const names = Array.from({ length: 300 }, (_, index) => `p${index}`)
  const entries = [
    ...names.map((name) => photoEntry(name)),
    ...Array.from({ length: 1700 }, () => anEntry()),
  ]
  const old = await aPhone(tentDiary({ entries }), photoFiles(...names))
  const fresh = await aPhone()
  const shares = []
  await old.run(exportFullBackup((share) => shares.push(share)))
  const inspection = await fresh.inspect(old.exchange.sent[0].bytes)
  await fresh.run(mergeBackup(inspection, (share) => shares.push(share)))

  const percents = Array.from({ length: 101 }, (_, percent) => percent / 100)
  expect(shares).toEqual([...percents, ...percents])
  expect((await fresh.diary()).entries).toEqual((await old.diary()).entries)
  expect(fresh.contents()).toEqual(old.contents())
})

test('a diary past a limit is refused before anything is sent', async () => {
  const phone = await tentPhone()
  phone.store.put('photos/a.jpg', new Uint8Array(65 * 2 ** 20))
  const error = await phone.failure(exportFullBackup(quietly))
  expect(error).toMatchObject({ reason: 'tooLarge', where: 'a.jpg' })
  expect(phone.exchange.sent).toEqual([])
})
