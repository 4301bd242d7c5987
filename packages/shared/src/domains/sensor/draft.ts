import { formReader } from '../common/form-reader'
import type { Grow } from '../grow/schema'
import { STORED_UNITS } from '../units/schema'
import { type Identity, isSameName } from './recognise'
import type { SensorImport } from './schema'

/** A sensor of a grow. */
export interface Sensor {
  readonly name: string
  readonly isElsewhere: boolean
}

/** Whose readings a file holds. The name and place are those of a new sensor. */
export interface SensorDraft extends Sensor {
  readonly identity: Identity
}

/** The sensors of one grow's imports. */
export function sensorsOf(imports: readonly SensorImport[]): Sensor[] {
  const places = new Map(
    imports.map(({ sensor, isElsewhere = false }) => [sensor, isElsewhere])
  )
  return [...places].map(([name, isElsewhere]) => ({ name, isElsewhere }))
}

const OUTSIDE = /outside|outdoor|ambient|au(ß|ss)en|ext[eé]ri|estern|buiten/i

/** A further sensor reaches the score only once the grower says so. */
export const sensorDraftOf = (
  name: string,
  identity: Identity,
  grow: Grow,
  known: readonly Sensor[]
): SensorDraft => ({
  identity,
  name,
  isElsewhere:
    known.some(({ isElsewhere }) => !isElsewhere) ||
    (grow.location === 'indoor' && OUTSIDE.test(name)),
})

export function readSensorDraft(draft: SensorDraft, known: readonly Sensor[]) {
  const read = formReader(STORED_UNITS)
  const { identity, isElsewhere } = draft
  if (identity === 'new') {
    const name = read.name('name', draft.name)
    const isTaken = known.some((sensor) => isSameName(sensor.name, name))
    read.check('name', isTaken && { code: 'nameTaken' })
    return read.result<Sensor>({ name, isElsewhere })
  }
  const chosen = known.find(
    ({ name }) => identity !== 'open' && name === identity.known
  )
  read.check('identity', !chosen && { code: 'required' })
  return read.result<Sensor>(chosen ?? draft)
}
