import { expect, test } from 'vitest'
import { brief, csv, read } from './support'

const [EIGHT, NINE] = ['2026-11-03 08:00', '2026-11-03 09:00']

test.each([
  [
    'a short dotted date beside its time',
    [
      'Datum;Uhrzeit;Temperatur;Feuchte',
      '03.11.26;08:00;22;55',
      '03.11.26;09:00;24;57',
    ],
  ],
  [
    'a serial number in the first row only',
    ['Time,Temp,RH,Serial Number', `${EIGHT},22,55,0123`, `${NINE},24,57`],
  ],
  [
    'row numbers under the logger’s name',
    [
      'Temp Logger,Time,Celsius(°C),RH',
      `1,${EIGHT},22,55`,
      `2.0,${NINE},24,57`,
    ],
  ],
  [
    'humidity as a fraction',
    ['Time,Temp,RH', `${EIGHT},22,0.55`, `${NINE},24,0.57`],
  ],
  [
    'a dropout written as zeros',
    ['Time,Temp,RH', `${EIGHT},22,55`, '2026-11-03 08:30,0,0', `${NINE},24,57`],
  ],
  [
    'the same header twice',
    ['Time,Temp,RH', `${EIGHT},22,55`, '\ufeffTIME,TEMP,RH', `${NINE},24,57`],
  ],
])('%s is one sensor’s log', async (_, lines) => {
  expect(brief(await read(csv(...lines)))).toEqual({
    sensors: [{ rows: 2, meanTempC: 23, meanRhPct: 56 }],
    first: '2026-11-03T08:00',
    last: '2026-11-03T09:00',
  })
})

test.each([
  ['Time,Temperature (°C)', 'Time,Humidity (%)'],
  ['Time,Temperature (°C)', 'Time,Temperature (°F)'],
  ['Time,Inside Temperature', 'Time,Outside Temperature'],
  ['Time, °C', 'Time, %'],
])('a table "%s" never takes the rows of "%s"', async (first, second) => {
  const { refusal } = await read(
    csv(first, `${EIGHT},22`, `${NINE},24`, '', second, `${EIGHT},45`)
  )
  expect(refusal).toEqual({ code: 'severalTables', line: 5 })
})

test('a clock that was never set gives no spreadsheet days', async () => {
  const times = [1800, 36_000, 45_000, 46_800, 1_793_692_800]
  const { sensors, skipped } = await read(
    csv('Time;Temp', ...times.map((time) => `${time};22`))
  )
  expect(sensors[0].total.rows).toBe(1)
  expect(skipped).toMatchObject([{ reason: 'unreadableTime', count: 4 }])
})

test.each([
  ['Time Base:    UTC-07:00', `${EIGHT}-07:00`],
  ['Time zone,GMT', `${EIGHT}Z`],
  ['Time zone: (UTC-07:00) Denver', EIGHT],
])('the times below "%s"', async (line, time) => {
  const { sensors } = await read(csv(line, 'Time,Temp,RH', `${EIGHT},22,55`))
  expect(new Date(sensors[0].total.first)).toEqual(new Date(time))
})

test.each([
  ['Time,Tent 1 Temp,Tent 12 RH', ['Tent 1', 'Tent 12']],
  ['Time,Temp (Floor 1F),Temp (Floor 2F)', ['Floor 1F', 'Floor 2F']],
  ['Name,Long,Lat\nHome,7.1,50.8\nTime,Temp,RH', ['Tent']],
])('the sensors of %j', async (header, names) => {
  const { sensors } = await read(csv(header, `${EIGHT},22,25`))
  expect(sensors.map(({ name }) => name)).toEqual(names)
})

test.each(['temperature_humidity_sensor_1a2b', 'air_quality_monitor'])(
  'the words in the device name %s say nothing about its entities',
  async (device) => {
    const rows = ['temperature,22', 'humidity,55', 'uptime,3'].map(
      (row) => `sensor.${device}_${row},${EIGHT}`
    )
    const outcome = await read(csv('entity_id,state,last_changed', ...rows))
    expect(brief(outcome).sensors).toEqual([
      { rows: 2, meanTempC: 22, meanRhPct: 55 },
    ])
  }
)
