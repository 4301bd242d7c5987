import { createHash } from 'node:crypto'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { digestOf } from '@fanleaf/shared/entry/digest'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'
import { launch, sorted } from '@/services/backup/__tests__/phone'
import { mergeBackup } from '@/services/backup/merge-backup'
import { undoReplace } from '@/services/backup/undo-replace'
import { getOutline } from '@/services/diary/get-outline'
import { getParkedDraft } from '@/services/photos/parked-draft'
import { sweepPhotos } from '@/services/photos/sweep-photos'
import { readDeleted } from '@/services/recovery/deletions'
import { findTrouble } from '@/services/recovery/find-trouble'
import { listFoundPhotos } from '@/services/recovery/found-photos'
import { recoverDiary } from '@/services/recovery/recover-diary'

// What version 1.0 left on growers' devices. These files are never written
// again: if a change fails a test here, it needs a migration.

function readFolder(folder) {
  const paths = readdirSync(folder, { recursive: true })
    .filter((path) => statSync(join(folder, path)).isFile())
    .map((path) => path.replaceAll('\\', '/'))
    .filter((path) => !/(^|\/)\./.test(path))
    .sort()
  return Object.fromEntries(
    paths.map((path) => [
      path,
      new Uint8Array(readFileSync(join(folder, path))),
    ])
  )
}

const frozen = readFolder('test/fixtures/format-1')
const files = readFolder('test/fixtures/format-1/stored/files')
const json = (path) => JSON.parse(new TextDecoder().decode(frozen[path]))
const expected = sorted(json('expected/diary.json'))

const sha256 = (data) => createHash('sha256').update(data).digest('hex')
const storedPhone = () =>
  launch(new Map(Object.entries(json('stored/values.json'))), files)
const only = (contents, pattern) =>
  Object.fromEntries(
    Object.entries(contents).filter(([path]) => pattern.test(path))
  )

// The day after the replace, so that its undo is still pending.
beforeAll(() => void vi.setSystemTime('2026-06-21T12:00:00Z'))
afterAll(() => void vi.useRealTimers())

test('no file has changed, come or gone', () => {
  const checksums = Object.entries(frozen).map(
    ([path, bytes]) => `${sha256(bytes)}  ${path}\n`
  )
  expect(sha256(checksums.join(''))).toBe(
    '0a7a9ac25326521392baa5a174379d049c6b1b8e45c3aa82d25010001e718d47'
  )
})

test('the stored diary opens whole', async () => {
  const phone = storedPhone()
  expect(await phone.run(findTrouble)).toBeNull()
  expect(await phone.diary()).toMatchObject(expected)
})

test('what a launch reads of each plant agrees with its entries', async () => {
  const phone = storedPhone()
  const { digests } = await phone.run(getOutline)
  for (const { id } of expected.plants)
    expect(digests.get(id)).toEqual(
      digestOf(await phone.repository(({ listEntries }) => listEntries(id)))
    )
})

test('it takes a further entry', async () => {
  const phone = storedPhone()
  const entry = { ...expected.entries[0], id: 'zz' }
  await phone.repository(({ saveEntry }) => saveEntry(entry))
  expect(await launch(phone.storage.values).diary()).toMatchObject({
    ...expected,
    entries: [...expected.entries, entry],
  })
})

test('its draft and markers are read, and only the abandoned photo is swept', async () => {
  const phone = storedPhone()
  await phone.run(sweepPhotos)
  expect(await phone.run(getParkedDraft)).toMatchObject({
    plantId: 'kush',
    fields: { note: 'Half a note', photos: [{ name: 'draft.jpg' }] },
  })
  expect(await phone.run(listFoundPhotos)).toMatchObject([
    { name: 'found.jpg' },
  ])
  expect(await phone.run(readDeleted)).toEqual({
    grows: ['shed'],
    plants: ['runt'],
  })
  expect(only(phone.contents(), /\.jpg$/)).toEqual(
    only(files, /(?<!abandoned)\.jpg$/)
  )
})

test.each(['a', 'b'])(
  'snapshot %s alone gives the whole diary',
  async (slot) => {
    const phone = launch(
      new Map(),
      only(files, new RegExp(`^snapshots/${slot}\\.`))
    )
    expect(await phone.run(findTrouble)).toMatchObject({
      reason: 'emptied',
      appLock: true,
    })
    await phone.run(recoverDiary('Recovered'))
    expect(await phone.diary()).toMatchObject(expected)
  }
)

test('the pending undo brings back the replaced diary with its photo', async () => {
  const phone = storedPhone()
  await phone.run(undoReplace)
  expect(await phone.state()).toMatchObject({
    diary: sorted(json('expected/replaced-diary.json')),
    files: { 'photos/replaced.jpg': files['photos/replaced.jpg'] },
  })
})

test.each([
  ['backup.json', {}],
  ['backup.zip', only(files, /(canopy|outside)\.jpg$/)],
])('%s restores whole', async (name, photos) => {
  const phone = launch()
  await phone.restore(mergeBackup, frozen[name])
  const { ageConfirmedAt: _ofTheDevice, ...settings } = expected.settings
  expect(await phone.diary()).toMatchObject({
    ...expected,
    settings: { ...settings, appLock: false },
  })
  expect(phone.contents()).toEqual(photos)
})
