import { aDiary } from '@test/fixtures/records'
import { expect, test } from 'vitest'
import { mergeBackup } from '@/services/backup/merge-backup'
import { sweepPhotos } from '@/services/photos/sweep-photos'
import {
  relaunch,
  stoppedAtEachWrite,
} from '@/services/recovery/__tests__/device'
import {
  aPhone,
  photoEntry,
  photoFiles,
  quietly,
  tentDiary,
  tentPhone,
} from './phone'

test('a restore stopped at any write leaves all its photos or none', async () => {
  const old = await tentPhone()
  const phone = await aPhone(aDiary())
  const restore = mergeBackup(await phone.inspect(await old.zip()), quietly)
  await stoppedAtEachWrite(phone, restore, async (stopped) => {
    const next = relaunch(stopped)
    await next.run(sweepPhotos)
    const { entries } = await next.diary()
    expect(next.contents()).toEqual(entries.length > 0 ? old.contents() : {})
  })
})

test('a merge that changes an entry’s photo removes the old file', async () => {
  const updatedAt = '2026-05-01T09:00:00.000+02:00'
  const entries = [
    photoEntry('a', { photoUri: 'c.jpg', updatedAt }),
    photoEntry('b', { note: 'Same picture', updatedAt }),
  ]
  const other = await aPhone(tentDiary({ entries }), photoFiles('b', 'c'))
  const phone = await tentPhone()
  await phone.restore(mergeBackup, await other.zip())
  expect(phone.contents()).toEqual(other.contents())
})
