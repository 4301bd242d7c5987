import type { Range } from '../target/schema'
import type { Units } from '../units/schema'
import { vpdOf } from './formulas'
import { verdictOf } from './verdict'

export interface Air {
  readonly tempC: number
  readonly leafOffsetC: number | undefined
}

export type AirTargets = Readonly<Record<'rh' | 'vpd', Range>>

/**
 * The humidities at which both humidity and VPD are green: in whole percent,
 * or in tenths where no whole one fits.
 */
export function humidityWindowOf(
  { tempC, leafOffsetC }: Air,
  { rh, vpd }: AirTargets,
  units: Units
): Range | undefined {
  const fits = (rhPct: number) =>
    verdictOf('rh', rhPct, rh, units) === 'inRange' &&
    verdictOf('vpd', vpdOf(tempC, rhPct, leafOffsetC), vpd, units) === 'inRange'

  const search = (stepsPerPercent: number) => {
    let found: Range | undefined
    const last = Math.ceil(rh.max * stepsPerPercent)
    for (
      let step = Math.floor(rh.min * stepsPerPercent);
      step <= last;
      step++
    ) {
      const rhPct = step / stepsPerPercent
      if (fits(rhPct)) found = { min: found?.min ?? rhPct, max: rhPct }
    }
    return found
  }
  return search(1) ?? search(10)
}
