import { aDiary, aGrow } from '@test/fixtures/records'
import { sensorFile, tentLog } from '@test/fixtures/sensor-file'
import { control, press, settle, type, wait } from '@test/screens/actions'
import { memoryRepository } from '@test/stand-ins/memory-repository'
import { screen } from '@testing-library/react-native'
import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import { DiaryRepository } from '@/services/diary/repository'
import { FileExchange } from '@/services/files/file-exchange'
import { csv, openImport, pick } from './support'

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen()

test('an ordinary file goes from Grow detail into the diary without a question', async () => {
  const app = await openImport({
    url: '/grow/tent',
    grows: [aGrow({ leafOffsetC: -2 })],
  })
  await press('Import sensor log')
  await pick(
    app,
    csv(
      'Time,Temp (°F),RH',
      '2026-04-09 10:00,77,50',
      'battery low,77,50',
      '2026-04-09 11:00,77,50',
      '2026-04-10 12:01,99,10'
    ),
    'Canopy_export_202604101200.csv'
  )
  shows('°F')
  shows('25.0 °C · 50 % · 1.23 kPa')
  shows('1 row with no readable date and time')
  shows('Line 3: battery low,77,50')
  shows('1 row dated in the future')
  expect(
    screen.getByRole('img', { name: /^Temperature chart/ })
  ).toBeOnTheScreen()

  await press('Import')
  shows('2 rows · Canopy_export_202604101200.csv')
  const { sensorImports, sensorHours, entries } = await app.stored()
  expect(sensorImports).toMatchObject([
    { sensor: 'Canopy', leafOffsetC: -2, recent: { temp: { mean: 25 } } },
  ])
  expect([sensorHours.length, entries.length]).toEqual([2, 0])
  expect(app.fileExchange.open.size).toBe(0)
})

test('it asks what the file leaves open, and changing an answer keeps a typed name', async () => {
  const app = await openImport()
  await pick(
    app,
    csv(
      'Time,Inside Temperature,Outside Temperature',
      '03/04/2026 10:00,41,41',
      '03/04/2026 11:00,41,41'
    )
  )
  shows('Day or month first?')
  await press('Month first')
  shows('°C or °F?')
  await press('°F')
  shows('Which sensor?')
  await press('Outside')
  await type('Sensor name', 'Porch')
  await press('Change columns')
  await press('Day first')
  await press('Read again')
  await press('Import')

  expect((await app.stored()).sensorImports).toMatchObject([
    {
      sensor: 'Porch',
      isElsewhere: true,
      first: expect.stringMatching(/^2026-04-03T10:00/),
      temp: { mean: 5 },
    },
  ])
})

test('a refusal names its cause, and reassigning a column can lift it', async () => {
  const app = await openImport()
  await pick(app, 'PK\x03\x04', 'Tent.xlsx')
  shows(/a workbook or a ZIP archive/)

  await pick(
    app,
    csv('Time,Probe A', '2026-04-09 10:00,21', '2026-04-09 11:00,23')
  )
  shows(/no column holds air temperature or humidity/)
  expect(app.fileExchange.open.size).toBe(1)
  await press('Change columns')
  await press('Probe A')
  await press('Temperature')
  await press('Read again')
  shows('°C, judging by its values')
  await press('Import')
  expect((await app.stored()).sensorImports).toMatchObject([
    { temp: { mean: 22 } },
  ])
})

test('a failed save keeps the preview; closing it or the app releases the file', async () => {
  const app = await openImport({ url: '/grow/tent' })
  await press('Import sensor log')
  await pick(app, tentLog({ rows: 90 }))
  app.repository.failNextWrite()
  await press('Import')
  shows('Could not save')

  await press('Close')
  expect(control('Choose a file')).toBeOnTheScreen()
  expect(app.fileExchange.open.size).toBe(0)
  expect((await app.stored()).sensorHours).toEqual([])

  await pick(app, tentLog({ rows: 90 }))
  expect(app.fileExchange.open.size).toBe(1)
  await app.close()
  expect(app.fileExchange.open.size).toBe(0)
})

test('Cancel stops the reading', async () => {
  const file = sensorFile(tentLog({ rows: 7000 }))
  const release = jest.fn(async () => {})
  const read = jest.fn(async (offset, length) => {
    await new Promise((resume) => setTimeout(resume, 1000))
    return file.read(offset, length)
  })
  await openImport({
    layer: Layer.succeed(FileExchange, {
      pick: Effect.succeed({ ...file, read, release }),
    }),
  })
  await press('Choose a file')
  await wait(1100)
  expect(
    screen.getByRole('progressbar', { name: 'Reading the file' })
  ).toHaveAccessibilityValue({ now: 13 })

  await press('Cancel')
  await wait(5000)
  expect(read).toHaveBeenCalledTimes(2)
  expect(release).toHaveBeenCalledTimes(1)
  expect(control('Choose a file')).toBeOnTheScreen()
})

test('a slow save shows its progress, and Cancel leaves nothing behind', async () => {
  const slow = Layer.effect(
    DiaryRepository,
    DiaryRepository.useSync((diary) => ({
      ...diary,
      commit(change, onProgress) {
        onProgress?.(0.4)
        return Effect.delay(diary.commit(change), 1000)
      },
    }))
  )
  const app = await openImport({
    layer: Layer.provide(
      slow,
      memoryRepository(aDiary({ grows: [aGrow()] })).layer
    ),
  })
  await pick(app, tentLog({ rows: 90 }))
  await press('Import')
  await wait(400)
  expect(
    screen.getByRole('progressbar', { name: 'Importing' })
  ).toHaveAccessibilityValue({ now: 40 })
  await press('Cancel')
  await wait(3000)
  await settle()
  expect(await app.stored()).toMatchObject({
    sensorImports: [],
    sensorHours: [],
  })
  expect(screen.queryByText('90 rows imported')).toBeNull()
})
