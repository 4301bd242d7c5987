import { round } from '../common/round'

const saturationKpa = (tempC: number) =>
  0.6108 * Math.exp((17.27 * tempC) / (tempC + 237.3))

/** Vapour pressure deficit in kPa, for a leaf that much warmer than the air. */
export function vpdOf(tempC: number, rhPct: number, leafOffsetC = 0) {
  const deficit =
    saturationKpa(tempC + leafOffsetC) - (saturationKpa(tempC) * rhPct) / 100
  return round(Math.max(0, deficit), 2)
}

/** Daily light integral in mol/m²/d. */
export const dliOf = (ppfd: number, hours: number) =>
  round(ppfd * hours * 0.0036, 1)
