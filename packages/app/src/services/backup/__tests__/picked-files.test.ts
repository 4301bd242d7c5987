import { openBackup } from '@fanleaf/shared/backup/open-backup'
import fc from 'fast-check'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { expect, test } from 'vitest'
import { mergeBackup } from '@/services/backup/merge-backup'
import {
  aPhone,
  launch,
  photoEntry,
  photoFiles,
  tentDiary,
  tentPhone,
} from './phone'

const zip = await (await tentPhone()).zip()
const members = unzipSync(zip)
const json = strFromU8(members['diary.json'])

const edited = (fields) => JSON.stringify({ ...JSON.parse(json), ...fields })
const renamed = (rename) =>
  Object.fromEntries(
    Object.entries(members).map(([path, bytes]) => [rename(path), bytes])
  )

/** The zip with other bytes in its first directory record. */
function patched(offset, ...values) {
  const copy = Buffer.from(zip)
  copy.set(values, copy.indexOf('PK\x01\x02') + offset)
  return new Uint8Array(copy)
}

async function restoredFrom(content) {
  const phone = launch()
  await phone.restore(mergeBackup, content)
  return phone.state()
}

test.each([
  ['zipped by Windows', zip, zipSync(renamed((path) => `Mein Grün/${path}`))],
  ['with backslashes', zip, zipSync(renamed((p) => p.replace('/', '\\')))],
  [
    'zipped by macOS',
    zip,
    zipSync({
      backup: { '.DS_Store': strToU8('Finder') },
      ...renamed((path) => `backup/${path}`),
      ...renamed((p) => `__MACOSX/backup/${p.replace(/[^/]+$/, '._$&')}`),
    }),
  ],
  ['with a byte order mark', json, `\ufeff${json}`],
  [
    'pretty-printed',
    json,
    JSON.stringify(JSON.parse(json), null, 4).replaceAll('\n', '\r\n'),
  ],
  ['as zipped JSON', json, zipSync({ 'fanleaf-backup-1.json': strToU8(json) })],
  [
    'renamed and then zipped',
    json,
    zipSync({
      'My plants.JSON': strToU8(json),
      '__MACOSX/._My plants.JSON': strToU8('Finder'),
    }),
  ],
  ['zipped without its photos', json, zipSync({ 'diary.json': strToU8(json) })],
  [
    'whose document was renamed',
    zip,
    zipSync(renamed((p) => p.replace('diary', 'diary (2)'))),
  ],
  [
    'with paths that point elsewhere',
    zip,
    zipSync({
      ...members,
      'photos/../undo/1.diary.json': strToU8('x'),
      '../photos/a.jpg': strToU8('x'),
      '/photos/b.jpg': strToU8('x'),
    }),
  ],
])('a backup %s restores the same', async (_, clean, variant) => {
  expect(await restoredFrom(variant)).toEqual(await restoredFrom(clean))
})

const escaping = [photoEntry('a', { photoUri: '../snapshots/a.jpg' })]
const flipped = Buffer.from(zip)
flipped[flipped.indexOf('thumbnail b')] ^= 1

test.each([
  ['no bytes', '', 'empty'],
  ['a picture', new Uint8Array([255, 216, 255, 224]), 'foreign'],
  ['other JSON', '{"grows":[]}', 'foreign'],
  ['another zip', zipSync({ 'letter.txt': strToU8('Hello') }), 'foreign'],
  ['half a zip', zip.slice(0, zip.length / 2), 'truncated'],
  ['half the JSON', json.slice(0, json.length / 2), 'truncated'],
  ['a newer format', edited({ version: 2, grows: {} }), 'newerFormat'],
  ['JSON saved as Latin-1', Buffer.from(json, 'latin1'), 'notUtf8'],
  ['JSON saved as UTF-16', Buffer.from(`\ufeff${json}`, 'utf16le'), 'notUtf8'],
  ['a zip that was zipped', zipSync({ 'Plants/June.zip': zip }), 'zipInZip'],
  [
    'both exports in one zip',
    zipSync({
      'fanleaf-backup.zip': zip,
      'fanleaf-backup.json': strToU8(json),
    }),
    'severalBackups',
  ],
  ['a trailing comma', json.replace(/}\n$/, ',}'), 'damaged'],
  ['a missing list', edited({ recipes: undefined }), 'damaged'],
  ['entries without their plant', edited({ plants: [] }), 'damaged'],
  ['a photo name that is a path', edited({ entries: escaping }), 'damaged'],
  ['one wrong bit in the last picture', flipped, 'damaged'],
  ['a password', patched(8, 1), 'encrypted'],
  ['Deflate64', patched(10, 9), 'unsupportedCompression'],
  ['a 2 GB document', patched(24, 0, 0, 0, 128), 'tooLarge'],
  [
    'two backups in one zip',
    zipSync({ ...members, ...renamed((path) => `older/${path}`) }),
    'severalBackups',
  ],
])('%s is refused with its cause', async (_, content, reason) => {
  const phone = await tentPhone()
  const before = await phone.state()
  const error = await phone.refusal(content)
  expect(error).toMatchObject({ _tag: 'BackupError', reason })
  expect(await phone.state()).toEqual(before)
  expect(phone.exchange.open.size).toBe(0)
})

test.each([
  ['{', 'tooLarge'],
  ['RIFF', 'foreign'],
])('8 GB starting with %s are refused after one read', async (head, reason) => {
  const lengths = []
  const read = async (_, length) => lengths.push(length) && strToU8(head)
  const file = { name: 'large', size: 2 ** 33, read }
  await expect(openBackup(file)).rejects.toMatchObject({ reason })
  expect(lengths).toEqual([1024])
})

const DAMAGE = {
  flip: (bytes, at, [bit]) => bytes.with(at, bytes[at] ^ (1 << (bit % 8))),
  cut: (bytes, at) => bytes.slice(0, at),
  zero: (bytes, at, noise) => bytes.slice().fill(0, at, at + noise.length),
  max: (bytes, at, noise) => bytes.slice().fill(255, at, at + noise.length),
  drop: (bytes, at, noise) => bytes.toSpliced(at, noise.length),
  insert: (bytes, at, noise) => bytes.toSpliced(at, 0, ...noise),
  garble: (bytes, at, noise) => bytes.toSpliced(at, noise.length, ...noise),
}

test('each of 1,000 damaged backups is refused with a cause or restores validly', async () => {
  const model = await aPhone(
    tentDiary({ entries: [photoEntry('own')] }),
    photoFiles('own')
  )
  const before = await model.state()
  const copy = () => launch(new Map(model.storage.values), before.files)
  const reference = copy()
  await reference.restore(mergeBackup, zip)
  const whole = await reference.state()
  const originals = { zip, rezipped: zipSync(members), json: strToU8(json) }
  const outcomes = new Set()

  const cases = fc.record({
    original: fc.constantFrom(...Object.keys(originals)),
    damage: fc.constantFrom(...Object.keys(DAMAGE)),
    // Often near the end, where a zip has its directory.
    fromEnd: fc.noBias(fc.oneof(fc.nat(700), fc.nat(100_000))),
    noise: fc.uint8Array({ minLength: 1, maxLength: 12 }),
  })
  const check = async ({ original, damage, fromEnd, noise }) => {
    const bytes = [...originals[original]]
    const at = bytes.length - 1 - (fromEnd % bytes.length)
    const phone = copy()
    const error = await phone
      .restore(mergeBackup, new Uint8Array(DAMAGE[damage](bytes, at, noise)))
      .catch((thrown) => thrown)
    outcomes.add(error ? `${error._tag} ${error.reason}` : 'restored')

    const after = await launch(phone.storage.values, phone.contents()).state()
    if (error) expect(after).toEqual(before)
    else if (original !== 'json') expect(after).toEqual(whole)
    else {
      expect(after.files).toEqual(before.files)
      expect(after.diary.entries).toContainEqual(before.diary.entries[0])
    }
  }
  await fc.assert(fc.asyncProperty(cases, check), { numRuns: 1000 })

  expect(outcomes).toContain('restored')
  expect(outcomes).toContain('BackupError damaged')
  // "Unreadable" blames the device, and here would hide a crash.
  for (const outcome of outcomes) {
    expect(outcome).toMatch(/^(restored|BackupError (?!unreadable))/)
  }
})
