import everyField from '@test/fixtures/format-1/backup.json'
import { liftThrowable } from 'effect/Option'
import * as Schema from 'effect/Schema'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { Id } from '../../common/fields'
import { Digest, digestOf } from '../../entry/digest'
import { Diary } from '../schema'
import { sparseDecoder } from '../sparse-decoder'

const ODD = [undefined, null, '', '1', 0, -99, 1e9, true, [], {}, [{}]]

/** Every value in `json`, each with what builds `json` around another value. */
function placesIn(json, rebuild = (value) => value) {
  const children = json && typeof json === 'object' ? Object.keys(json) : []
  return [
    { value: json, rebuild },
    ...children.flatMap((key) =>
      placesIn(json[key], (value) =>
        rebuild(Object.assign(structuredClone(json), { [key]: value }))
      )
    ),
  ]
}

const swollen = (value) =>
  Array.isArray(value) ? [...value, ...value] : { ...value, extra: 1 }

const SOUND = [
  ...Object.entries(Diary.fields).map(([name, schema]) => [
    name,
    schema,
    everyField[name],
  ]),
  ['digests', Digest, digestOf(everyField.entries)],
  [
    'records by key',
    Schema.Record(Id, Schema.Struct({ size: Schema.Int, any: Schema.Unknown })),
    { one: { size: 1, any: [] }, two: { size: 2, any: 'text' } },
  ],
]

describe.each(SOUND)('%s', (_, schema, sound) => {
  const places = placesIn(sound)
  const tampered = fc
    .constantFrom(...places)
    .chain(({ value, rebuild }) =>
      fc
        .oneof(
          fc.constant(swollen(value)),
          fc.constantFrom(...ODD),
          fc.constantFrom(...places.map((other) => other.value))
        )
        .map((other) => JSON.parse(JSON.stringify(rebuild(other) ?? null)))
    )

  it("are taken and refused exactly as by the schema's decoder", () => {
    const decode = liftThrowable(sparseDecoder(schema))
    fc.assert(
      fc.property(tampered, (json) => {
        expect(decode(json)).toEqual(Schema.decodeUnknownOption(schema)(json))
      }),
      { numRuns: 1000 }
    )
  })
})

it.each(['plants', 'entries', 'sensorHours'])(
  'takes sound %s as they are',
  (name) => {
    const list = everyField[name]
    expect(sparseDecoder(Diary.fields[name])(list)).toBe(list)
  }
)
