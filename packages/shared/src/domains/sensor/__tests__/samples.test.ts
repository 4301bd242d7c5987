import { existsSync, readFileSync } from 'node:fs'
import Papa from 'papaparse'
import { describe, expect, it } from 'vitest'
import { sensorLogs } from '../merge'
import { importRecords } from '../records'
import { brief, inZone, read } from './support'

// Real exports belong to others, so they lie beside the project where present.
const folder = new URL(
  '../../../../../../../shared/sensor-files/',
  import.meta.url
)
const textOf = (name) => readFileSync(new URL(name, folder), 'utf8')
const present = existsSync(folder)
const samples = present
  ? Object.entries(JSON.parse(textOf('expected.json')))
  : []

function check(outcome, expected, name) {
  if (expected.asks)
    expect(brief(outcome), name).toEqual({ asks: ['dayOrder'] })
  else if (expected.refuses)
    expect(brief(outcome), name).toEqual({
      refuses: /no readings/.test(expected.refuses)
        ? 'noReadings'
        : 'notSensorFile',
    })
  else expect(brief(outcome), name).toEqual(expected)
}

const resaved = (text, cell, options, above = []) =>
  Papa.unparse(
    [
      ...above,
      ...Papa.parse(text, {
        delimiter: /[\t;]/.exec(text)?.[0] ?? ',',
      }).data.map((row) => row.map(cell)),
    ],
    options
  )

const ISO = /^(\d{4})[-/](\d\d)[-/](\d\d)/

const SAVED_BY = {
  'a German spreadsheet': (text) =>
    resaved(
      text,
      (cell) =>
        cell
          .replace(/^(\d+)\.(\d)/, '$1,$2')
          .replace(/^(\d+),(\d\d\.)/, '$1.$2')
          .replace(ISO, '$3.$2.$1'),
      { delimiter: ';', newline: '\r\n' },
      [['Zelt 2', '', ''], []]
    ),
  'an American spreadsheet': (text) =>
    resaved(text, (cell) => cell.toUpperCase().replace(ISO, '$2/$3/$1'), {
      quotes: true,
      newline: '\r\r',
    }),
}

describe.skipIf(!present)('the sample exports', () => {
  describe.each(['UTC', 'Europe/Berlin', 'America/New_York'])(
    'in %s',
    (zone) => {
      inZone(zone)
      it('give their expected results', async () => {
        for (const [name, expected] of samples)
          check(await read(textOf(name)), expected, name)
      })
    }
  )

  it('count nothing twice where one contains the other', async () => {
    const recordsOf = async (id) => {
      const preview = await read(textOf(`${id}.csv`))
      const now = '2026-01-01T00:00:00Z'
      return importRecords(preview, preview.sensors[0], { id, name: 'A', now })
    }
    const first = await recordsOf('aranet-first')
    const second = await recordsOf('aranet-second')
    expect(
      sensorLogs(
        [first.sensorImport, second.sensorImport],
        [...first.sensorHours, ...second.sensorHours]
      )
    ).toEqual(sensorLogs([second.sensorImport], second.sensorHours))
  })

  it.each(Object.keys(SAVED_BY))('give them when saved by %s', async (by) => {
    for (const [name, expected] of samples)
      check(await read(SAVED_BY[by](textOf(name))), expected, name)
  })
})
