/** A phone's screen reader goes by where rows are drawn. */
export const placeRow = (_row: unknown, _index: number) => undefined
