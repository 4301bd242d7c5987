import { aGrow, aPlant } from '@test/fixtures/records'
import * as Exit from 'effect/Exit'
import { describe, expect, test } from 'vitest'
import { listHeldPhotos } from '@/services/backup/held-photos'
import { mergeBackup } from '@/services/backup/merge-backup'
import { replaceWithBackup } from '@/services/backup/replace-with-backup'
import { undoReplace } from '@/services/backup/undo-replace'
import {
  aPhone,
  launch,
  photoEntry,
  photoFiles,
  tentDiary,
  tentPhone,
} from './phone'

const zip = await (await tentPhone()).zip()

const balconyPhone = () =>
  aPhone(
    tentDiary({
      grows: [aGrow({ id: 'balcony' })],
      plants: [aPlant({ id: 'kush', growId: 'balcony' })],
      entries: [photoEntry('c', { plantId: 'kush' })],
    }),
    photoFiles('c')
  )

describe.each([
  ['a merge', mergeBackup],
  ['a replace', replaceWithBackup],
])('%s', (_, how) => {
  test('killed at any write leaves the old diary or the new, with its photos', async () => {
    const phone = await balconyPhone()
    const before = await phone.diary()
    const relaunches = []
    const kill = () => {
      relaunches.push(launch(new Map(phone.storage.values), phone.contents()))
    }
    const { files } = phone.store
    phone.storage.hooks.beforeWrite = kill
    files.set = (...file) => kill() ?? Map.prototype.set.apply(files, file)
    await phone.restore(how, zip)
    kill()
    const after = await phone.diary()

    expect(relaunches.length).toBeGreaterThan(8)
    for (const relaunched of relaunches) {
      const diary = await relaunched.diary()
      expect([before, after]).toContainEqual(diary)
      expect(relaunched.store.namesIn('photos')).toEqual(
        expect.arrayContaining(diary.entries.flatMap((e) => e.photoUri ?? []))
      )
      if (!diary.grows.some(({ id }) => id === 'balcony')) {
        await relaunched.run(undoReplace)
        expect(await relaunched.diary()).toEqual(before)
      }
    }
  })

  test.each(['files', 'storage'])(
    'that fails at any write to %s changes nothing and leaves no file',
    async (target) => {
      let failures = 0
      for (; ; failures++) {
        const phone = await balconyPhone()
        const before = await phone.state()
        let left = failures
        if (target === 'files') phone.store.failNextWrite(failures)
        else {
          phone.storage.hooks.beforeWrite = () => {
            if (left-- <= 0) throw new Error('The disk is full')
          }
        }
        const error = await phone.restore(how, zip).catch((thrown) => thrown)
        if (!error) break
        expect(error._tag).toBe('SaveError')
        expect(await phone.state()).toEqual(before)
        expect(await launch(phone.storage.values).diary()).toEqual(before.diary)
      }
      expect(failures).toBeGreaterThan(3)
    }
  )

  test('that is cancelled changes nothing and leaves no file', async () => {
    const phone = await balconyPhone()
    const before = await phone.state()
    const inspection = await phone.inspect(zip)
    const exit = await phone.cancelling((report) => how(inspection, report))
    expect(Exit.hasInterrupts(exit)).toBe(true)
    expect(await phone.state()).toEqual(before)
  })

  test('holds its photos against the sweep until it has committed', async () => {
    const phone = await balconyPhone()
    let during
    const ask = () => {
      during ??= phone.run(listHeldPhotos)
    }
    await phone.run(how(await phone.inspect(zip), ask))
    expect(await during).toContain('a.jpg')
    expect(await phone.run(listHeldPhotos)).not.toContain('a.jpg')
  })
})
