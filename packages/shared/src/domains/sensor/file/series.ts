import type { TempUnit } from '../preview'

function widened(column: Float64Array) {
  const wider = new Float64Array(column.length * 2 + 256)
  wider.set(column)
  return wider
}

/** One sensor's `count` rows in the file's order. A missing value is NaN. */
export class Series {
  count = 0
  lines = new Float64Array(0)
  stamps = new Float64Array(0)
  temps = new Float64Array(0)
  rhs = new Float64Array(0)

  constructor(
    readonly label: string,
    /** Each row holds one measure, which stands until its next row. */
    readonly logsChanges: boolean,
    public unit: TempUnit | undefined
  ) {}

  makeRoom() {
    this.lines = widened(this.lines)
    this.stamps = widened(this.stamps)
    this.temps = widened(this.temps)
    this.rhs = widened(this.rhs)
  }
}
