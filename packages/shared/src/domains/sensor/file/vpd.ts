import { vpdOf } from '../../reading/formulas'
import type { Samples } from './samples'

/** How long a logged change stands in for the other measure's rows. */
const HOLD_SECONDS = 3 * 3600

/**
 * Gives each change its VPD with the other measure as it then stood. It must
 * see the rows oldest first.
 */
export function vpdPerChange(
  { instants, temps, rhs, vpds }: Samples,
  leafOffsetC: number
) {
  let temp = 0
  let rh = 0
  let tempUntil = 0
  let rhUntil = 0
  return (row: number, place: number, rows: readonly number[]) => {
    const at = instants[row] as number
    const percent = rhs[row] as number
    if (percent >= 0) {
      rh = percent
      rhUntil = at + HOLD_SECONDS
    } else {
      temp = temps[row] as number
      tempUntil = at + HOLD_SECONDS
    }
    const next = rows[place + 1]
    if (next !== undefined && instants[next] === at) return
    if (at <= tempUntil && at <= rhUntil)
      vpds[row] = vpdOf(temp, rh, leafOffsetC)
  }
}
