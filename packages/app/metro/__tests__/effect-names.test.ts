import { expect, it } from 'vitest'
import effectNamesIn from '../effect-names'

const SCHEMA = "import * as Schema from 'effect/Schema'\n"

it('finds members and named imports, and no types or comments', () => {
  const source = `${SCHEMA}
    import type * as Layer from 'effect/Layer'
    import {
      type Check,
      isLiteral as isOne,
      isOptional,
    } from 'effect/SchemaAST'
    // Schema.Union
    export const Id: Schema.Codec<string> = Schema
      .String.check(...[isOne, isOptional], ...Schema.Literals([]).checks)`
  expect(effectNamesIn(source, 'id.ts')).toEqual([
    ['Schema', 'String'],
    ['Schema', 'Literals'],
    ['SchemaAST', 'isLiteral'],
    ['SchemaAST', 'isOptional'],
  ])
})

it.each([
  `${SCHEMA} export const { Struct } = Schema`,
  `${SCHEMA} export const pick = (name) => Schema[name]`,
  "export { Struct } from 'effect/Schema'",
  "export const later = () => import('effect/Schema')",
  "import { Schema } from 'effect'; export const Id = Schema.String",
])('refuses %s', (source) => {
  expect(() => effectNamesIn(source, 'id.ts')).toThrow(/^id\.ts: import from/)
})
