import { vpdOf } from '../../reading/formulas'
import type { Sample } from './hours'

/** How long a logged change stands in for the other measure's rows. */
const HOLD_SECONDS = 3 * 3600

/** Gives each row with both measures its VPD. */
export const vpdPerRow = (leafOffsetC: number) => (samples: Sample[]) => {
  for (let i = 0; i < samples.length; i++) {
    const sample = samples[i] as Sample
    const { temp, rh } = sample
    if (temp !== undefined && rh !== undefined)
      sample.vpd = vpdOf(temp, rh, leafOffsetC)
  }
  return samples
}

/**
 * Gives each change its VPD with the other measure as it then stood. It must
 * see the hours oldest first.
 */
export function vpdPerChange(leafOffsetC: number) {
  let warmth: Sample | undefined
  let damp: Sample | undefined
  return (samples: Sample[]) => {
    samples.sort((a, b) => a.at - b.at)
    samples.forEach((sample, index) => {
      if (sample.temp !== undefined) warmth = sample
      if (sample.rh !== undefined) damp = sample
      if (warmth?.temp === undefined || damp?.rh === undefined) return
      if (samples[index + 1]?.at === sample.at) return
      if (Math.abs(warmth.at - damp.at) <= HOLD_SECONDS)
        sample.vpd = vpdOf(warmth.temp, damp.rh, leafOffsetC)
    })
    return samples
  }
}
