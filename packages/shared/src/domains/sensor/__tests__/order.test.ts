import { sensorFile, tentLog } from '@test/fixtures/sensor-file'
import { expect, it } from 'vitest'
import { readSensorFile } from '../read-file'

const [header, ...lines] = tentLog({ rows: 300, everyMinutes: 13 })
  .trim()
  .split('\n')

const sensorsOf = async (rows) =>
  (await readSensorFile(sensorFile([header, ...rows].join('\n')))).sensors

const inRuns = (length) =>
  Array.from({ length }, (_, run) =>
    lines.filter((_, place) => place % length === run)
  ).flat()

it.each([
  ['backwards', [...lines].reverse()],
  ['in two runs', inRuns(2)],
  ['in three runs', inRuns(3)],
  ['backwards in two runs', inRuns(2).reverse()],
])('sums up rows that come %s like ordered ones', async (_, rows) => {
  const sensors = await sensorsOf(rows)
  expect(sensors[0].total.rows).toBe(300)
  expect(sensors).toEqual(await sensorsOf(lines))
})
