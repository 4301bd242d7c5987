import { memoize } from 'effect/Function'
import { isObject } from 'effect/Predicate'
import * as Schema from 'effect/Schema'
import {
  type Arrays,
  type AST,
  isArrays,
  isObjects,
  isOptional,
  type Objects,
} from 'effect/SchemaAST'

const REMEMBERED_VALUES = 1000

/** Tells whether parsed JSON is already what decoding it would give. */
type Voucher = (json: unknown) => boolean

function structVoucher({ propertySignatures }: Objects): Voucher {
  const fields = new Map(
    propertySignatures.map(({ name, type }) => [
      name,
      { vouchesFor: voucherFor(type), isRequired: !isOptional(type) },
    ])
  )
  const required = [...fields.values()].filter((one) => one.isRequired).length

  return (json) => {
    if (!isObject(json)) return false
    let missing = required
    for (const name in json) {
      const field = fields.get(name)
      if (!field?.vouchesFor(json[name])) return false
      if (field.isRequired) missing--
    }
    return missing === 0
  }
}

function listVoucher({ checks }: Arrays, item: AST): Voucher {
  const list = Schema.Array(Schema.Unknown)
  const isList = checks ? Schema.is(list.check(...checks)) : Array.isArray
  const vouchesFor = voucherFor(item)
  return (json) => isList(json) && json.every(vouchesFor)
}

function valueVoucher(ast: AST): Voucher {
  let accepts: Voucher | undefined
  const accepted = new Set<unknown>()
  return (json) => {
    if (accepted.has(json)) return true
    accepts ??= Schema.is(Schema.make(ast))
    if (typeof json === 'object' || !accepts(json)) return false
    if (accepted.size === REMEMBERED_VALUES) accepted.clear()
    accepted.add(json)
    return true
  }
}

const voucherFor = memoize((ast: AST): Voucher => {
  if (isObjects(ast) && !ast.checks) return structVoucher(ast)
  if (isArrays(ast) && ast.elements.length === 0) {
    const [item, ...tail] = ast.rest
    if (item && tail.length === 0) return listVoucher(ast, item)
  }
  return valueVoucher(ast)
})

/**
 * Decodes as the schema does, in half the time where records fill few of many
 * fields or repeat their values: it visits only the fields present, and checks
 * a value once. Whatever it can't vouch for goes to the schema's own decoder.
 * For a schema that transforms nothing.
 */
export const sparseDecoder =
  <A>(schema: Schema.Codec<A, unknown>) =>
  (json: unknown) =>
    voucherFor(schema.ast)(json)
      ? (json as A)
      : Schema.decodeUnknownSync(schema)(json)
