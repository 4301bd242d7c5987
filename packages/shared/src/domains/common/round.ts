/**
 * Halves go away from zero. The nudge lifts values such as 1.005 × 100, which
 * floats hold a hair too low.
 */
const whole = (steps: number) =>
  steps < 0 ? 0 - Math.round(1e-7 - steps) : Math.round(steps + 1e-7)

/** The value in steps of its last decimal. */
export const scaled = (value: number, decimals: number) =>
  whole(value * 10 ** decimals)

export function round(value: number, decimals: number) {
  const steps = 10 ** decimals
  return whole(value * steps) / steps
}
