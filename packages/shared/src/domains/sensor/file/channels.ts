import { folded } from '../../common/folded'
import type { TempUnit } from '../preview'
import { type Meaning, saysCurrent } from './words'

/** A column with its meaning and its first cells. */
export interface Field extends Meaning {
  readonly index: number
  readonly header: string
  readonly cells: readonly string[]
  /** The grower assigned its role. */
  readonly chosen: boolean
}

/** The columns of one sensor; -1 for a measure it lacks. */
export interface Channel {
  readonly label: string
  readonly temp: number
  readonly rh: number
  readonly unit: TempUnit | undefined
}

interface Pair {
  label: string
  temp?: Field
  rh?: Field
}

const sameLabel = (a: { label: string }, b: { label: string }) =>
  folded(a.label) === folded(b.label)

const worth = ({ chosen, cells, unit }: Field) =>
  +chosen * 4 + +cells.some((cell) => /\d/.test(cell)) * 2 + +(unit === 'C')

/** One temperature in both units is read once. */
const repeats = (field: Field, other: Field) =>
  field.role === 'temp' &&
  other.role === 'temp' &&
  field.unit !== other.unit &&
  other.unit !== undefined &&
  sameLabel(field, other) &&
  worth(other) >= worth(field)

const isSetpointOf = (field: Field, other: Field) =>
  !field.chosen &&
  field.role === other.role &&
  sameLabel(field, other) &&
  saysCurrent(other.header) &&
  !saysCurrent(field.header)

/** Some loggers give each measure a channel, or one of them a further remark. */
function namedApart(a: Pair, b: Pair) {
  const [one = '', other = ''] = [a, b]
    .map(({ label }) => `${folded(label)} `.replace(/^(ch(annel)? ?\d+)? /, ''))
    .sort()
  return !other.startsWith(one)
}

/** A lone temperature and a lone humidity are one sensor, unless named apart. */
function withLonersJoined(pairs: Pair[]) {
  const [a, b, ...more] = pairs.filter(({ temp, rh }) => !temp || !rh)
  if (!a || !b || more.length > 0) return pairs
  const temp = a.temp ?? b.temp
  const rh = a.rh ?? b.rh
  if (!temp || !rh || (namedApart(a, b) && !temp.chosen && !rh.chosen))
    return pairs
  return pairs
    .filter((pair) => pair !== b)
    .map((pair) => (pair === a ? { label: '', temp, rh } : pair))
}

/** Pairs temperature and humidity columns by the rest of their names. */
export function channelsOf(fields: readonly Field[]): Channel[] {
  const pairs: Pair[] = []
  for (const field of fields) {
    const { role, label } = field
    if (role !== 'temp' && role !== 'rh') continue
    if (
      fields.some(
        (other) => repeats(field, other) || isSetpointOf(field, other)
      )
    )
      continue
    const pair = pairs.find((each) => sameLabel(each, field) && !each[role])
    if (pair) pair[role] = field
    else pairs.push({ label, [role]: field })
  }
  return withLonersJoined(pairs).map(({ label, temp, rh }) => ({
    label,
    temp: temp?.index ?? -1,
    rh: rh?.index ?? -1,
    unit: temp?.unit,
  }))
}
