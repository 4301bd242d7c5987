import { constFalse, constTrue, memoize } from 'effect/Function'
import { isBoolean, isNumber, isObject, isString } from 'effect/Predicate'
import * as Schema from 'effect/Schema'
import {
  type AST,
  type Check,
  type Filter,
  isLiteral,
  isOptional,
  type Objects,
} from 'effect/SchemaAST'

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

function recordVoucher(ast: Objects): Voucher {
  const [index, ...others] = ast.indexSignatures
  if (!index || others.length + ast.propertySignatures.length > 0)
    return constFalse
  const [isKey, isValue] = [voucherFor(index.parameter), voucherFor(index.type)]
  return (json) =>
    isObject(json) &&
    Object.keys(json).every((key) => isKey(key) && isValue(json[key]))
}

function shapeVoucher(ast: AST): Voucher {
  switch (ast._tag) {
    case 'String':
      return isString
    case 'Number':
      return isNumber
    case 'Boolean':
      return isBoolean
    case 'Unknown':
      return constTrue
    case 'Literal':
      return (json) => json === ast.literal
    case 'Objects':
      return ast.indexSignatures.length > 0
        ? recordVoucher(ast)
        : structVoucher(ast)
    case 'Arrays': {
      const [item, ...tail] = ast.rest
      if (!item || tail.length + ast.elements.length > 0) return constFalse
      const vouchesFor = voucherFor(item)
      return (json) => Array.isArray(json) && json.every(vouchesFor)
    }
    case 'Union': {
      if (!ast.types.every(isLiteral)) return constFalse
      const literals = new Set<unknown>(ast.types.map((one) => one.literal))
      return (json) => literals.has(json)
    }
    default:
      return constFalse
  }
}

const filtersIn = (check: Check<unknown>): Filter<unknown>[] =>
  check._tag === 'Filter' ? [check] : check.checks.flatMap(filtersIn)

const OPTIONS = {}

const voucherFor = memoize(
  (ast: AST): Voucher =>
    (ast.checks ?? [])
      .flatMap(filtersIn)
      .reduce<Voucher>(
        (earlier, filter) => (json) =>
          earlier(json) && filter.run(json, ast, OPTIONS) === undefined,
        shapeVoucher(ast)
      )
)

/**
 * Decodes as the schema does, but faster: it visits only the fields present,
 * and copies nothing. Whatever it can't vouch for goes to the schema's own
 * decoder. For a schema that transforms nothing.
 */
export const sparseDecoder =
  <A>(schema: Schema.Codec<A, unknown>) =>
  (json: unknown) =>
    voucherFor(schema.ast)(json)
      ? (json as A)
      : Schema.decodeUnknownSync(schema)(json)
