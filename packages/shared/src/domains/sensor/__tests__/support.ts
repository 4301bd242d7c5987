import { sensorFile } from '@test/fixtures/sensor-file'
import { afterAll, beforeAll, vi } from 'vitest'
import { round } from '../../common/round'
import { readSensorFile } from '../read-file'

export const read = (text, options = {}) =>
  readSensorFile(sensorFile(text), options)

export const csv = (...lines) => `${lines.join('\n')}\n`

/** An outcome in the shape that `npm run inspect` prints. */
export function brief(outcome) {
  if (outcome.refusal) return { refuses: outcome.refusal.code }
  if (outcome.questions) return { asks: outcome.questions.map((q) => q.code) }
  return {
    sensors: outcome.sensors.map(({ total: { rows, temp, rh } }) => ({
      rows,
      meanTempC: temp && round(temp.mean, 3),
      meanRhPct: rh && round(rh.mean, 3),
    })),
    first: outcome.first,
    last: outcome.last,
  }
}

export function inZone(zone) {
  beforeAll(() => void vi.stubEnv('TZ', zone))
  afterAll(() => void vi.unstubAllEnvs())
}
