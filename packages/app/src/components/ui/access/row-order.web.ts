const indexes = new WeakMap<Element, number>()
const recycled = new Set<Element>()

const indexOf = (row: Element) => indexes.get(row) ?? 0

function sortRows(list: Element) {
  const rows = [...list.children].sort((a, b) => indexOf(a) - indexOf(b))
  // A row that is moved loses the focus, so the others move around that one.
  const focused = rows.find((row) => row.contains(document.activeElement))
  const movesAll = focused !== undefined && recycled.has(focused)
  rows.forEach((row, place) => {
    const previous = rows[place - 1] ?? null
    if (row === focused || !(movesAll || recycled.has(row))) return
    if (row.previousElementSibling === previous) return
    if (previous) previous.after(row)
    else list.prepend(row)
  })
}

/**
 * Tab and screen readers follow the document, where a recycled row would keep
 * its old place. Tab would then leave a list after its first screenful.
 */
export function placeRow(row: unknown, index: number) {
  if (!(row instanceof Element)) return
  indexes.set(row, index)
  if (recycled.size === 0)
    requestAnimationFrame(() => {
      for (const list of new Set([...recycled].map((one) => one.parentElement)))
        if (list) sortRows(list)
      recycled.clear()
    })
  recycled.add(row)
}
