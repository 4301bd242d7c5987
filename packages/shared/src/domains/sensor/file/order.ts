/** The rows of one period, in the file's order. */
export interface Period {
  readonly rows: number[]
  /** How many of them are older than the one before, and the place of the last. */
  stepsBack: number
  lastStepBack: number
}

export const emptyPeriod = (): Period => ({
  rows: [],
  stepsBack: 0,
  lastStepBack: 0,
})

/** Merges the two ordered runs that meet at a place. */
function merged(rows: readonly number[], place: number, instants: Uint32Array) {
  const all = rows.slice()
  let a = place - 1
  for (let b = rows.length - 1, to = b; b >= place; b--) {
    const row = rows[b] as number
    const instant = instants[row] as number
    while (a >= 0 && (instants[rows[a] as number] as number) > instant)
      all[to--] = rows[a--] as number
    all[to--] = row
  }
  return all
}

/**
 * Sorting is slow, and few files need it: they run forwards, backwards, or
 * through one measure after the other.
 */
export function oldestFirst(period: Period, instants: Uint32Array) {
  const { rows, stepsBack, lastStepBack } = period
  if (stepsBack === 0) return rows
  if (stepsBack === 1) return merged(rows, lastStepBack, instants)
  if (stepsBack === rows.length - 1) return rows.slice().reverse()
  return rows
    .slice()
    .sort((a, b) => (instants[a] as number) - (instants[b] as number))
}
