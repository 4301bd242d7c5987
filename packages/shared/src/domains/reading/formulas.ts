import { round } from '../common/round'

const saturationKpa = (tempC: number) =>
  0.6108 * Math.exp((17.27 * tempC) / (tempC + 237.3))

/** Vapour pressure deficit in kPa, for a leaf that much warmer than the air. */
export function vpdOf(tempC: number, rhPct: number, leafOffsetC = 0) {
  const air = saturationKpa(tempC)
  const leaf = leafOffsetC === 0 ? air : saturationKpa(tempC + leafOffsetC)
  const deficit = leaf - (air * rhPct) / 100
  return deficit < 0 ? 0 : round(deficit, 2)
}

/** Daily light integral in mol/m²/d. */
export const dliOf = (ppfd: number, hours: number) =>
  round(ppfd * hours * 0.0036, 1)
