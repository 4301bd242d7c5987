import { vpdOf } from '../../reading/formulas'
import type { Samples } from './samples'
import { newId } from './series'

/** How long a logged change stands in for the other measure's rows. */
const HOLD_SECONDS = 3 * 3600
const MAX_REMEMBERED_PAIRS = 2 ** 21

/** Gives rows their VPD. It must see them oldest first. */
export type FillVpd = (rows: readonly number[]) => void

/** From the ids of a temperature and a humidity to that of their VPD. */
function pairer({ temp, rh, vpd }: Samples, leafOffsetC: number) {
  const [temps, rhs] = [temp.values, rh.values]
  const width = rhs.length
  const byPair = new Uint16Array(
    Math.min(temps.length * width, MAX_REMEMBERED_PAIRS)
  )
  const byValue = new Map<number, number>()
  return (tempId: number, rhId: number) => {
    const pair = tempId * width + rhId
    let id = byPair[pair]
    if (id) return id
    const kpa = vpdOf(temps[tempId] as number, rhs[rhId] as number, leafOffsetC)
    // Whole numbers are quicker to look up.
    const pascals = (kpa * 1000) | 0
    id = byValue.get(pascals)
    if (!id) {
      id = newId(vpd, kpa)
      byValue.set(pascals, id)
    }
    byPair[pair] = id
    return id
  }
}

export function vpdPerRow(samples: Samples, leafOffsetC: number): FillVpd {
  const paired = pairer(samples, leafOffsetC)
  return (rows) => {
    const temps = samples.temp.ids
    const rhs = samples.rh.ids
    const vpds = samples.vpd.ids
    for (let i = rows.length; i--;) {
      const row = rows[i] as number
      const temp = temps[row]
      const rh = rhs[row]
      if (temp && rh) vpds[row] = paired(temp, rh)
    }
  }
}

/** Pairs each change with the other measure as it then stood. */
export function vpdPerChange(samples: Samples, leafOffsetC: number): FillVpd {
  const paired = pairer(samples, leafOffsetC)
  let temp = 0
  let rh = 0
  let tempUntil = 0
  let rhUntil = 0
  return (rows) => {
    const { instants } = samples
    const temps = samples.temp.ids
    const rhs = samples.rh.ids
    const vpds = samples.vpd.ids
    let lastAt = 0
    for (let i = 0, count = rows.length; i < count; i++) {
      const row = rows[i] as number
      const at = instants[row] as number
      const id = rhs[row]
      if (id) {
        rh = id
        rhUntil = at + HOLD_SECONDS
      } else {
        temp = temps[row] as number
        tempUntil = at + HOLD_SECONDS
      }
      // Changes within one second are one reading.
      if (at === lastAt) vpds[rows[i - 1] as number] = 0
      lastAt = at
      if (at <= tempUntil && at <= rhUntil) vpds[row] = paired(temp, rh)
    }
  }
}
