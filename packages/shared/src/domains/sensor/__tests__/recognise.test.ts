import { aGrow } from '@test/fixtures/records'
import { aSensorLog } from '@test/fixtures/sensor-log'
import { expect, it } from 'vitest'
import { sensorDraftOf } from '../draft'
import { sensorLogs } from '../merge'
import { identityOf } from '../recognise'

const OVERLAPPING = '2026-04-02T00:00'
const LATER = '2026-04-05T00:00'
const CANOPY = { known: 'Canopy' }

const { sensorImports, sensorHours } = aSensorLog({
  from: '2026-04-01T00:00',
  hours: 48,
  writtenName: 'H5075',
})
const logs = sensorLogs(sensorImports, sensorHours)

const fileOf = (name, from, temp) => ({
  name,
  hours: aSensorLog({ from, hours: 48, climateAt: () => ({ temp, rh: 60 }) })
    .sensorHours,
})

it.each([
  ['its name', 'canopy', LATER, 30, CANOPY],
  ['the name that its last file had', 'H5075', LATER, 30, CANOPY],
  ['its name and like values', 'Canopy', OVERLAPPING, 24.3, CANOPY],
  ['another name and the same values', 'week 2', OVERLAPPING, 24, CANOPY],
  ['another name and other values', 'Hall', OVERLAPPING, 19, 'new'],
  ['another name and like values', 'Floor', OVERLAPPING, 23.5, 'open'],
  ['another name and no common hour', 'Hall', LATER, 24, 'open'],
  ['its name and other values', 'H5075', OVERLAPPING, 19, 'open'],
])('places a file with %s', (_, name, from, temp, identity) => {
  expect(identityOf(fileOf(name, from, temp), sensorImports, logs)).toEqual(
    identity
  )
})

it('takes the first file of a grow for a new sensor', () => {
  expect(identityOf(fileOf('Canopy', LATER, 24), [], [])).toBe('new')
})

it.each([
  ['Tent', 'indoor', [], false],
  ['Outside', 'indoor', [], true],
  ['Outside', 'outdoor', [], false],
  ['Hall', 'indoor', [{ name: 'Tent', isElsewhere: false }], true],
  ['Tent', 'indoor', [{ name: 'Hall', isElsewhere: true }], false],
])(
  'suggests where %s hangs, %s, beside %j',
  (name, location, known, isElsewhere) => {
    expect(
      sensorDraftOf(name, 'new', aGrow({ location }), known)
    ).toMatchObject({ isElsewhere })
  }
)
