import { aligned, photoNearest } from '@fanleaf/shared/run/comparison'
import { summaryOf } from '@fanleaf/shared/run/summary'
import { STORED_UNITS } from '@fanleaf/shared/units/schema'
import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import {
  aSensor,
  entryOn,
  FROM_VEG_TENT,
  finishedDiary,
  SINCE,
  sensorLists,
} from '@test/fixtures/runs'
import { expect, test } from 'vitest'
import { aPhone, launch } from '@/services/backup/__tests__/phone'
import { mergeBackup } from '@/services/backup/merge-backup'
import { listGrowReadings } from '@/services/entries/list-grow-readings'
import { listSensedRuns } from '@/services/runs/list-sensed-runs'

// Every expected figure is worked out from the fixtures and the default targets.
const tally = (inRange, of) => ({ inRange, of })
const summarise = async (phone, ...ids) =>
  summaryOf(await phone.run(listSensedRuns(ids)), STORED_UNITS)

test('a small diary', async () => {
  const summary = await summarise(await aPhone(finishedDiary()), 'haze')

  expect(summary.water).toEqual({
    ml: 200 + 1000 + 1500,
    entries: 3,
    withoutAmount: 0,
  })
  expect(summary.products).toMatchObject([
    { key: 'bloom', ml: 1.5 * 3, entries: 1 },
    { key: 'grow', ml: 1 * 2 + 1.5 * 1, entries: 2 },
  ])
  const [yes, no] = [tally(1, 1), tally(0, 1)]
  expect(summary.entryShares).toEqual({
    temp: { seedling: yes, vegetative: no, flowering: yes, total: tally(2, 3) },
    rh: { seedling: yes, vegetative: yes, flowering: yes, total: tally(3, 3) },
    vpd: { seedling: yes, vegetative: no, flowering: no, total: tally(1, 3) },
    ph: { seedling: yes, vegetative: no, flowering: yes, total: tally(2, 3) },
    ec: { vegetative: yes, flowering: no, total: tally(1, 2) },
    dli: { flowering: yes, total: yes },
  })
  expect(summary.sensorShares.size).toBe(0)
})

test('a diary with gaps has no figure where nothing was recorded', async () => {
  const phone = await aPhone(finishedDiary())
  const alone = await summarise(phone, 'kush')
  expect(alone.water).toEqual({ ml: undefined, entries: 1, withoutAmount: 1 })
  expect(alone.products).toMatchObject([{ name: 'Bloom', ml: undefined }])
  expect(Object.keys(alone.entryShares)).toEqual(['temp', 'rh', 'vpd'])
  expect(alone.photos).toEqual([])

  const grow = await summarise(phone, 'haze', 'kush')
  expect(grow.water).toEqual({ ml: 2700, entries: 4, withoutAmount: 1 })
  expect(grow.products[0]).toMatchObject({
    ml: 4.5,
    entries: 2,
    withoutAmount: 1,
  })
  expect(grow.entryShares.temp.flowering).toEqual(tally(1, 2))
})

const movedDiary = () =>
  aDiary({
    grows: [aGrow(), aGrow({ id: 'veg', name: 'Veg tent', medium: 'coco' })],
    plants: [
      aPlant({ since: SINCE, moves: [FROM_VEG_TENT] }),
      aPlant({ id: 'twin', since: SINCE }),
    ],
    entries: [
      entryOn('04-04', 'watering', { amountMl: 500, ph: 5.7, growId: 'veg' }),
      entryOn('04-05', 'watering', { amountMl: 500, ph: 5.7 }),
      entryOn('04-05', 'climate', { tempC: 30, rhPct: 50, vpdKpa: 2.12 }),
      entryOn('04-06', 'climate', { tempC: 22, rhPct: 50, vpdKpa: 1.32 }),
      entryOn('04-06', 'climate', { tempC: 25, rhPct: 50, vpdKpa: 1.58 }),
      ...['03-02', '04-06', '04-10'].map((day) =>
        entryOn(day, 'photo', { photoUri: `${day}.jpg` })
      ),
    ],
    ...sensorLists(
      aSensor('a', 'veg', 'Shelf', [
        ['02-28T23', 22],
        ['03-01T00', 21],
        ['04-04T22', 21],
        ['04-04T23', 27],
        ['04-05T00', 22],
      ]),
      aSensor('b', 'tent', 'Canopy', [
        ['04-04T23', 22],
        ['04-05T00', 27, 2],
        ['04-05T01', 23, 6],
        ['06-07T23', 26],
        ['06-08T00', 22],
      ]),
      aSensor('again', 'tent', 'Canopy', [['04-05T01', 23, 6]])
    ),
  })

test('sensor hours count while the plant stood beside the sensor, once each', async () => {
  const phone = await aPhone(movedDiary())
  const { sensorShares, entryShares } = await summarise(phone, 'haze')
  expect(Object.fromEntries(sensorShares)).toEqual({
    Shelf: {
      temp: {
        seedling: tally(1, 1),
        vegetative: tally(1, 2),
        total: tally(2, 3),
      },
    },
    Canopy: { temp: { flowering: tally(2, 3), total: tally(2, 3) } },
  })
  expect(entryShares.temp.total).toEqual(tally(2, 3))

  const grow = await summarise(phone, 'haze', 'twin')
  expect(grow.sensorShares.get('Canopy').temp).toEqual({
    vegetative: tally(1, 1),
    flowering: tally(2, 3),
    total: tally(3, 4),
  })
})

test('a moved plant is judged by its old medium, also once that grow is deleted', async () => {
  const phone = await aPhone(movedDiary())
  const daysIn = async (growId) =>
    (await phone.run(listGrowReadings(growId))).map(([{ entry }]) =>
      entry.at.slice(5, 10)
    )
  expect(await daysIn('veg')).toEqual(['04-04'])
  expect(await daysIn('tent')).toEqual(['04-06', '04-06', '04-05', '04-05'])

  await phone.repository(({ deleteGrow }) => deleteGrow('veg'))
  expect((await summarise(phone, 'haze')).entryShares.ph).toEqual({
    vegetative: tally(1, 1),
    flowering: tally(0, 1),
    total: tally(1, 2),
  })
})

test('curves and photos line up by grow day or by flowering day', async () => {
  const phone = await aPhone(movedDiary())
  const [run] = await phone.run(listSensedRuns(['haze']))
  const byGrowDay = aligned(run, 'seedling', '2026-08-01')
  const byFlowering = aligned(run, 'flowering', '2026-08-01')

  expect(byGrowDay.curveOf('temp').map(({ x }) => x)).toEqual([
    1, 35, 36, 37, 99,
  ])
  expect(byFlowering.curveOf('temp')).toEqual([
    { x: 1, y: (27 * 2 + 23 * 6) / 8 },
    { x: 2, y: (22 + 25) / 2 },
    { x: 64, y: 26 },
  ])
  const nearest = (side, day) => side.dayOfPhoto(photoNearest(side, day))
  expect([1, 19, 20, 99].map((day) => nearest(byGrowDay, day))).toEqual([
    2, 2, 37, 41,
  ])
  expect([1, 4, 5].map((day) => nearest(byFlowering, day))).toEqual([2, 2, 6])
  expect(
    summaryOf([run], STORED_UNITS).photos.map(({ photo }) => photo.photoUri)
  ).toEqual(['03-02.jpg', '04-10.jpg'])
})

test.each(['zip', 'json'])(
  'records, moves and ends come back from a %s backup',
  async (kind) => {
    const harvest = {
      wetG: 400,
      dryingFrom: '2026-06-07',
      curingFrom: '2026-06-17',
      curedOn: '2026-07-15',
      dryG: 90.5,
      rating: 4,
      note: 'Lemon',
    }
    const ended = { date: '2026-04-12', reason: 'male', note: 'Pollen sacs' }
    const grows = [aGrow({ lampWatts: 150 })]
    const plants = [
      aPlant({ since: SINCE, harvest, moves: [FROM_VEG_TENT] }),
      aPlant({ id: 'male', ended }),
    ]
    const old = await aPhone(aDiary({ grows, plants }))
    const fresh = launch()
    await fresh.restore(mergeBackup, await old[kind]())
    expect(await fresh.diary()).toMatchObject({ grows, plants })
  }
)
