import { aDiary } from '@test/fixtures/records'
import { expect, test } from 'vitest'
import { mergeBackup } from '@/services/backup/merge-backup'
import { sweepPhotos } from '@/services/photos/sweep-photos'
import {
  relaunch,
  stoppedAtEachWrite,
} from '@/services/recovery/__tests__/device'
import { aPhone, quietly, tentPhone } from './phone'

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
