import { LIGHT_OF, type Light, type Verdict } from './verdict'

/** A reading counts for today and the six days before. */
export const SCORE_DAYS = 7

const POINTS: Record<Light, number> = { green: 100, amber: 50, red: 0 }

export interface Score<Reading> {
  readonly value: number
  readonly light: Light
  /** The readings that cost points, worst first. */
  readonly causes: readonly Reading[]
}

const pointsOf = ({ verdict }: { verdict: Verdict }) =>
  POINTS[LIGHT_OF[verdict]]

export function scoreOf<Reading extends { verdict: Verdict }>(
  readings: readonly Reading[]
): Score<Reading> | undefined {
  if (readings.length === 0) return undefined
  const sum = readings.reduce((total, reading) => total + pointsOf(reading), 0)
  const value = Math.round(sum / readings.length)
  return {
    value,
    light: value >= 85 ? 'green' : value >= 60 ? 'amber' : 'red',
    causes: readings
      .filter(({ verdict }) => verdict !== 'inRange')
      .sort((a, b) => pointsOf(a) - pointsOf(b)),
  }
}
