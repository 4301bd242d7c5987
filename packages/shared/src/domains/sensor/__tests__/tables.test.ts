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
