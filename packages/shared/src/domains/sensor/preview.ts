import type { Day } from '../calendar/day'
import type { Units } from '../units/schema'
import type { HourSummary, Summary } from './summary'

export type TempUnit = Units['tempUnit']

export const DAY_ORDERS = ['dayFirst', 'monthFirst'] as const
export type DayOrder = (typeof DAY_ORDERS)[number]

/**
 * `time` is a date, a time of day or both. `sensor` says whose row it is, and
 * `value` holds whichever measure the row's `sensor` cells name.
 */
export const COLUMN_ROLES = [
  'time',
  'temp',
  'rh',
  'sensor',
  'value',
  'ignored',
] as const
export type ColumnRole = (typeof COLUMN_ROLES)[number]

export interface Column {
  readonly header: string
  readonly role: ColumnRole
  /** The first value below the header. */
  readonly example: string
}

/** What the grower settled. Read the file again with each new answer. */
export interface Answers {
  readonly dayOrder?: DayOrder
  /** For temperatures whose unit the file doesn't state, or states against its values. */
  readonly tempUnit?: TempUnit
  /** Reassigned columns, by their place in `columns`. */
  readonly roles?: Readonly<Record<number, ColumnRole>>
}

/** A cell as the file writes it. Lines count from 1. */
export interface Excerpt {
  readonly line: number
  readonly text: string
}

export type Question =
  | ({ readonly code: 'dayOrder' } & Excerpt & Partial<Record<DayOrder, Day>>)
  | ({ readonly code: 'tempUnit' } & Excerpt)

/** The two `Value` reasons drop one value; the others drop the whole row. */
export type SkipReason =
  | 'unreadableTime'
  | 'inFuture'
  | 'noReading'
  | 'extraCells'
  | 'otherMeasure'
  | 'unreadableValue'
  | 'impossibleValue'

export interface Skipped {
  readonly reason: SkipReason
  readonly count: number
  /** The first few. */
  readonly examples: readonly Excerpt[]
}

export interface PreviewSensor {
  /** What the file, or else its name, calls the sensor. */
  readonly name: string
  /** Absent for a sensor without temperatures. Summaries are always in °C. */
  readonly unit?: TempUnit
  readonly unitFrom?: 'file' | 'values' | 'answer'
  readonly total: Summary
  /** The 24 hours up to the last row. */
  readonly recent: Summary
  /** Oldest first. */
  readonly hours: readonly HourSummary[]
}

export interface SensorPreview {
  readonly _tag: 'SensorPreview'
  readonly fileName: string
  readonly leafOffsetC: number
  readonly columns: readonly Column[]
  /** At least one. With more, the grower chooses. */
  readonly sensors: readonly PreviewSensor[]
  /** On the file's own clock, `2026-03-13T23:20`. */
  readonly first: string
  readonly last: string
  readonly skipped: readonly Skipped[]
}

export interface SensorQuestions {
  readonly _tag: 'SensorQuestions'
  readonly questions: readonly Question[]
}
