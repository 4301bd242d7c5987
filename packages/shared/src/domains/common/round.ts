/**
 * The value in steps of its last decimal, halves away from zero. The nudge
 * lifts values such as 1.005, which floats hold a hair too low.
 */
export const scaled = (value: number, decimals: number) =>
  Math.sign(value) * Math.round(Math.abs(value) * 10 ** decimals + 1e-7) + 0

export const round = (value: number, decimals: number) =>
  scaled(value, decimals) / 10 ** decimals
