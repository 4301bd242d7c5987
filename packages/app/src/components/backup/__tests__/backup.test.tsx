import { aDiary, aGrow, anEntry } from '@test/fixtures/records'
import { press, settle, wait } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { screen } from '@testing-library/react-native'
import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import {
  photoFiles,
  sorted,
  tentDiary,
} from '@/services/backup/__tests__/phone'
import { FileExchange } from '@/services/files/file-exchange'

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen()

const openTent = (options) =>
  openApp({
    diary: tentDiary(),
    files: photoFiles('a', 'b'),
    url: '/settings',
    ...options,
  })

const asBackup = (diary, version = 1) =>
  JSON.stringify({
    format: 'fanleaf-backup',
    version,
    exportedAt: '2026-04-01T10:00:00Z',
    ...diary,
  })

test('a full backup restores from the empty Home of a new phone', async () => {
  const old = await openTent()
  shows(/^None made yet\. A new phone needs one/)
  await press('Full backup')
  shows(/^Last made Apr 10, 2026/)
  expect(old.fileExchange.sent).toHaveLength(1)
  const [{ name, bytes }] = old.fileExchange.sent
  await old.close()

  const app = await openApp()
  app.fileExchange.offer(name, bytes)
  await press('Restore a backup')
  shows('fanleaf-backup-2026-04-10.zip · 2 photos')
  shows('1 grow (Spring tent) · 1 plant · 3 entries · 2 photos')
  expect((await app.stored()).grows).toEqual([])
  await press('Restore')

  shows('Spring tent')
  expect((await app.stored()).entries).toEqual(tentDiary().entries)
  expect(app.fileStore.namesIn('photos')).toEqual(['a.jpg', 'b.jpg'])
  expect(app.fileExchange.open.size).toBe(0)
})

test('a backup outlasts a double tap; cancelled, it says so, and its date stays', async () => {
  await openTent({
    layer: Layer.succeed(FileExchange, { send: () => Effect.never }),
  })
  await press('Full backup')
  await press('Cancel')
  await wait(500)
  expect(
    screen.getByRole('progressbar', { name: 'Making a full backup' })
  ).toBeOnTheScreen()
  await press('Cancel')
  shows('Export cancelled')
  shows(/^None made yet/)
})

test('a failed backup says so, and its date stays', async () => {
  const app = await openTent()
  app.fileExchange.failNextSend()
  await press('Full backup')
  shows('Could not export')
  shows(/^None made yet/)
})

test('a replace names what goes, survives a full disk, and can be undone', async () => {
  const app = await openTent()
  const before = sorted(await app.stored())
  const grows = [aGrow({ id: 'roof', name: 'Roof' })]
  app.fileExchange.offer('other.json', asBackup(aDiary({ grows })))
  await press('Restore a backup')
  expect(screen.queryByText('Will be removed')).toBeNull()
  await press('Replace')
  shows('1 grow (Spring tent) · 1 plant · 3 entries · 2 photos')

  app.repository.failNextWrite()
  await press('Replace diary')
  shows('Could not save')
  expect(sorted(await app.stored())).toEqual(before)

  await press('Replace diary')
  expect((await app.stored()).grows).toEqual(grows)
  shows(/^Possible until Apr 17, 2026/)
  await press('Undo the restore')
  await press('Bring it back')
  expect(sorted(await app.stored())).toEqual(before)
  expect(app.fileStore.namesIn('photos')).toEqual(['a.jpg', 'b.jpg'])
  expect(screen.queryByText('Undo the restore')).toBeNull()
})

test('deleting a grow says that it leaves a replaced diary too', async () => {
  const replacedAt = Date.parse('2026-04-09T12:00:00Z')
  const files = { [`undo/${replacedAt}.diary.json`]: asBackup(tentDiary()) }
  await openTent({ url: '/grow/tent', files })
  await press('More options')
  await press('Delete grow')
  shows(/It also goes from the diary that a restore replaced/)
})

test.each([
  ['', /is empty/],
  ['Date,pH', /not a Fanleaf backup/],
  [asBackup(aDiary()).slice(0, 99), /end of the file is missing/],
  [asBackup({}, 2), /newer version of Fanleaf/],
])('file %# is refused with its cause', async (content, cause) => {
  const app = await openTent()
  app.fileExchange.offer('backup.json', content)
  await press('Restore a backup')
  shows(cause)
  expect(app.fileExchange.open.size).toBe(0)

  app.fileExchange.offer('backup.json', asBackup(tentDiary()))
  await press('Choose another file')
  shows('Your diary already has all its records')
  await press('Close')
  expect(app.fileExchange.open.size).toBe(0)
})

test.each([
  ['Back up now', 1],
  ['Remind me later', 0],
])('"%s" ends the reminder on Home', async (label, sent) => {
  const app = await openTent({ url: '/' })
  shows('Your changes since Mar 10 are in no full backup.')
  await press(label)
  await settle()
  expect(screen.queryByText('Time for a backup')).toBeNull()
  expect(app.fileExchange.sent).toHaveLength(sent)
})

test('Home reminds of a back-dated entry, once it is drawn', async () => {
  const diary = tentDiary({
    settings: { lastFullBackupAt: '2026-03-15T12:00:00.000+01:00' },
    entries: [anEntry({ updatedAt: '2026-03-20T12:00:00.000+01:00' })],
  })
  await openApp({ diary })
  expect(screen.queryByText('Time for a backup')).toBeNull()
  await wait(500)
  await settle()
  shows('Your changes since Mar 20 are in no full backup.')
  await press('Back up now')
  await settle()
  expect(screen.queryByText('Time for a backup')).toBeNull()
})

test.each([
  [
    'en',
    '/grow/tent',
    'More options',
    'Export as CSV',
    'Date,Time,Plant,Day,Phase,Type,Amount (ml),pH,EC (mS/cm),Runoff pH,Runoff EC (mS/cm),Temperature (°C),Humidity (%),PPFD (µmol/m²/s),Light hours (h),VPD (kPa),DLI (mol/m²/d),Product,Dosage (ml/L),Care,Note',
    /Haze 1,10,Seedling,Watering,500,6\.2/,
  ],
  [
    'de',
    '/plant/haze',
    'Weitere Optionen',
    'Als CSV exportieren',
    'Datum;Uhrzeit;Pflanze;Tag;Phase;Art;Menge (ml);pH;EC (mS/cm);Drain-pH;Drain-EC (mS/cm);Temperatur (°C);Luftfeuchte (%);PPFD (µmol/m²/s);Lichtstunden (h);VPD (kPa);DLI (mol/m²/d);Produkt;Dosierung (ml/L);Pflege;Notiz',
    /Haze 1;10;Keimling;Gießen;500;6,2/,
  ],
])(
  'a CSV in %s comes from the menu of %s',
  async (language, url, menu, item, header, line) => {
    const diary = tentDiary({
      settings: { language },
      entries: [anEntry({ ph: 6.2 })],
    })
    const app = await openApp({ diary, url })
    await press(menu)
    await press(item)
    expect(app.fileExchange.sent[0].text).toContain(`${header}\r\n`)
    expect(app.fileExchange.sent[0].text).toMatch(line)
  }
)
