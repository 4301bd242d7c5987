/**
 * A stable sort, lowest place first. Thousands of strains share a few dozen
 * places, so grouping them beats a sort that calls back for every pair.
 */
export function sortedBy<T>(items: readonly T[], placeOf: (item: T) => number) {
  const groups = new Map<number, T[]>()
  for (const item of items) {
    const place = placeOf(item)
    const group = groups.get(place)
    if (group) group.push(item)
    else groups.set(place, [item])
  }
  return [...groups].sort(([a], [b]) => a - b).flatMap(([, group]) => group)
}
