import { aPlant } from '@test/fixtures/records'
import { aSensorLog } from '@test/fixtures/sensor-log'
import { expect, it } from 'vitest'
import { momentAt } from '../../calendar/moment'
import { latestReadings } from '../latest'

const anImport = (fields) =>
  aSensorLog({ from: '2026-04-08T12:00', hours: 24, ...fields })
    .sensorImports[0]

const typedAt = (time) => ({
  temp: { value: 19, at: momentAt(new Date(time)) },
})

const latest = (imports, { typed = {}, plant = {} } = {}) =>
  latestReadings(typed, imports, aPlant(plant), '2026-04-10')

it('takes the newer of the typed reading and the 24-hour mean', () => {
  const imports = [anImport({ leafOffsetC: -2 })]
  expect(latest(imports, { typed: typedAt('2026-04-09T11:58') })).toMatchObject(
    {
      temp: { value: 24, sensor: 'Canopy', leafOffsetC: undefined },
      vpd: { value: 1.19, leafOffsetC: -2 },
    }
  )
  const typed = typedAt('2026-04-09T11:59')
  const { temp, rh } = latest(imports, { typed })
  expect(temp).toBe(typed.temp)
  expect(rh).toMatchObject({ value: 60, sensor: 'Canopy' })
})

it('takes the sensor that reaches furthest, whatever the order of imports', () => {
  const newer = anImport({ sensor: 'New', from: '2026-04-09T00:00' })
  expect(latest([newer, anImport()]).temp.sensor).toBe('New')
  expect(latest([anImport(), newer]).temp.sensor).toBe('New')
})

it.each([
  ['hangs elsewhere', { isElsewhere: true }, {}],
  ['belongs to another grow', { growId: 'cellar' }, {}],
  ['ends in the future', { from: '2026-04-10T12:00' }, {}],
  ['starts before germination', {}, { germinationDate: '2026-04-09' }],
  ['ends after the harvest', {}, { harvestedAt: '2026-04-08' }],
  ['ends after the plant did', {}, { ended: { date: '2026-04-08' } }],
  [
    'starts before the plant moved in',
    {},
    { moves: [{ date: '2026-04-09', fromGrowId: 'cellar' }] },
  ],
])('leaves out a mean that %s', (_, fields, plant) => {
  expect(latest([anImport(fields)], { plant })).toEqual({})
})
