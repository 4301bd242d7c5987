import { largeDiary } from '@test/fixtures/large-diary'
import { liftThrowable } from 'effect/Option'
import * as Schema from 'effect/Schema'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { Entry } from '../../entry/schema'
import { sparseDecoder } from '../sparse-decoder'

const { entries } = largeDiary({ entries: 20, photos: 2 })
const dose = { product: 'Bloom', dosageMlPerL: 2 }

const field = fc.constantFrom(...Object.keys(Entry.fields), 'unknown')
const value = fc.oneof(
  fc.constantFrom(undefined, null, '', -99, [dose], [{ ...dose, extra: 1 }]),
  fc.constantFrom(...entries.flatMap(Object.values))
)
const tampered = fc
  .tuple(fc.constantFrom(...entries), field, value)
  .map(([entry, name, value]) =>
    JSON.parse(JSON.stringify({ ...entry, [name]: value }))
  )

it("takes and refuses exactly what the schema's decoder does", () => {
  const decode = liftThrowable(sparseDecoder(Entry))
  fc.assert(
    fc.property(fc.oneof(tampered, tampered, fc.jsonValue()), (json) => {
      expect(decode(json)).toEqual(Schema.decodeUnknownOption(Entry)(json))
    }),
    { numRuns: 2000 }
  )
})

it('suits entries, which have no check across their fields', () => {
  expect(Entry.ast.checks).toBeUndefined()
})
