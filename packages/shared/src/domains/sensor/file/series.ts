import type { TempUnit } from '../preview'

/**
 * One measure of a series. A sensor has few different values, so a row holds
 * the id of its value, or 0 for none, and each value is worked on once.
 */
export interface Measure {
  readonly ids: number[]
  /** By id. */
  readonly values: number[]
}

export const measureOf = (ids: number[]): Measure => ({
  ids,
  values: [Number.NaN],
})

export const newId = ({ values }: Measure, value: number) =>
  values.push(value) - 1

export const valueAt = ({ ids, values }: Measure, row: number) =>
  values[ids[row] as number] as number

/** The same rows in another unit. The two share their ids. */
export const mapped = (
  { ids, values }: Measure,
  convert: (value: number) => number
): Measure => ({ ids, values: values.map(convert) })

/** One sensor's rows in the file's order. */
export class Series {
  readonly lines: number[] = []
  readonly stamps: number[] = []
  readonly temp = measureOf([])
  readonly rh = measureOf([])

  constructor(
    readonly label: string,
    /** Each row holds one measure, which stands until its next row. */
    readonly logsChanges: boolean,
    public unit: TempUnit | undefined
  ) {}
}
