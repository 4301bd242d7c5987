import { largeDiary } from '@test/fixtures/large-diary'
import { liftThrowable } from 'effect/Option'
import * as Schema from 'effect/Schema'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { Entry } from '../../entry/schema'
import { SensorHour, Spread } from '../../sensor/schema'
import { sparseDecoder } from '../sparse-decoder'

const { entries, sensorHours } = largeDiary({
  entries: 20,
  photos: 2,
  sensorHours: 5,
})
const dose = { product: 'Bloom', dosageMlPerL: 2 }
const spread = sensorHours[0].temp
const ODD = [undefined, null, '', -99, [], [dose], [{ ...dose, extra: 1 }]]
const ODD_SPREADS = [
  { extra: 1 },
  { count: 0 },
  { min: undefined },
  { max: '1' },
].map((fault) => ({ ...spread, ...fault }))

describe.each([
  ['entries', Entry, entries],
  ['sensor hours', SensorHour, sensorHours],
])('%s', (_, schema, records) => {
  const field = fc.constantFrom(...Object.keys(schema.fields), 'unknown')
  const value = fc.oneof(
    fc.constantFrom(...ODD, ...ODD_SPREADS),
    fc.constantFrom(...records.flatMap(Object.values))
  )
  const tampered = fc
    .tuple(fc.constantFrom(...records), field, value)
    .map(([record, name, value]) =>
      JSON.parse(JSON.stringify({ ...record, [name]: value }))
    )

  it("are taken and refused exactly as by the schema's decoder", () => {
    const decode = liftThrowable(sparseDecoder(schema))
    fc.assert(
      fc.property(fc.oneof(tampered, tampered, fc.jsonValue()), (json) => {
        expect(decode(json)).toEqual(Schema.decodeUnknownOption(schema)(json))
      }),
      { numRuns: 2000 }
    )
  })
})

it('suits these schemas, which have no check across their fields', () => {
  for (const { ast } of [Entry, SensorHour, Spread])
    expect(ast.checks).toBeUndefined()
})
