import {
  arbitraryDiary,
  arbitraryDiaryWithFiles,
} from '@test/fixtures/arbitrary-diary'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { mergeBackup } from '@/services/backup/merge-backup'
import { replaceWithBackup } from '@/services/backup/replace-with-backup'
import { undoReplace } from '@/services/backup/undo-replace'
import { aPhone, launch, sorted } from './phone'

const onFreshDevice = (diary, settings = {}) => ({
  ...sorted(diary),
  settings: {
    ...diary.settings,
    ageConfirmedAt: undefined,
    appLock: false,
    ...settings,
  },
})

test('any diary comes back from a full backup, photo bytes included', () =>
  fc.assert(
    fc.asyncProperty(
      arbitraryDiaryWithFiles,
      fc.constantFrom(mergeBackup, replaceWithBackup),
      async ({ diary, files }, how) => {
        const old = await aPhone(diary, files)
        const fresh = launch()
        await fresh.restore(how, await old.zip())

        const { lastFullBackupAt } = (await old.diary()).settings
        const expected = onFreshDevice(diary, { lastFullBackupAt })
        // A merge keeps the default of each target that the backup lacks.
        if (how === mergeBackup) {
          expected.targets = expect.arrayContaining(diary.targets)
        }
        expect(await fresh.diary()).toEqual(expected)
        expect(fresh.contents()).toMatchObject(files)
      }
    )
  ))

test('any diary comes back from its JSON export', () =>
  fc.assert(
    fc.asyncProperty(arbitraryDiary, async (diary) => {
      const fresh = launch()
      await fresh.restore(replaceWithBackup, await (await aPhone(diary)).json())
      expect(await fresh.diary()).toEqual(onFreshDevice(diary))
    }),
    { numRuns: 30 }
  ))

const twoPhones = (check) =>
  fc.assert(
    fc.asyncProperty(
      arbitraryDiaryWithFiles,
      arbitraryDiaryWithFiles,
      async (ours, theirs) =>
        check(
          await aPhone(ours.diary, ours.files),
          await (await aPhone(theirs.diary, theirs.files)).zip()
        )
    ),
    { numRuns: 40 }
  )

test('a merge keeps every file still shown, and a second one changes nothing', () =>
  twoPhones(async (phone, zip) => {
    const files = phone.contents()
    await phone.restore(mergeBackup, zip)
    const once = await phone.state()
    const shown = once.diary.entries.map(({ photoUri }) => photoUri)
    for (const [path, bytes] of Object.entries(files))
      if (shown.includes(path.split('/')[1]))
        expect(once.files[path]).toEqual(bytes)

    const { added, changed, changesSettings } = (await phone.inspect(zip)).merge
    expect([added, changed].flatMap(Object.values).flat()).toEqual([])
    expect(changesSettings).toBe(false)
    await phone.restore(mergeBackup, zip)
    expect(await phone.state()).toEqual(once)
  }))

test('undoing any replace brings back the diary and its photos', () =>
  twoPhones(async (phone, zip) => {
    const before = await phone.state()
    await phone.restore(replaceWithBackup, zip)
    await phone.run(undoReplace)
    expect(await phone.diary()).toEqual(before.diary)
    expect(phone.contents()).toMatchObject(before.files)
  }))
