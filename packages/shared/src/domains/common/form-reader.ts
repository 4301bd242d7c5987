import { type NumberInput, readNumber } from '../units/number-input'
import type { Quantity } from '../units/quantities'
import type { Units } from '../units/schema'
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './fields'
import type { Problem } from './problem'

export type Problems = Readonly<Partial<Record<string, Problem>>>

/** A form, read: its value once it has no problem, else the problems by field. */
export interface FormResult<T> {
  readonly value: T | undefined
  readonly problems: Problems
}

/** Reads a form field by field, and collects what is wrong on the way. */
export function formReader(units: Units) {
  const problems: Record<string, Problem> = {}

  const check = (field: string, problem: Problem | undefined | false) => {
    if (problem) problems[field] ??= problem
  }
  const text = (field: string, typed: string, limit: number) => {
    const trimmed = typed.trim()
    check(field, trimmed.length > limit && { code: 'tooLong', limit })
    return trimmed
  }
  const optionalNumber = (
    field: string,
    quantity: Quantity,
    input: NumberInput
  ) => {
    const { value, problem } = readNumber(input, quantity, units)
    check(field, problem)
    return value
  }

  return {
    check,
    optionalNumber,
    number(field: string, quantity: Quantity, input: NumberInput) {
      const value = optionalNumber(field, quantity, input)
      check(field, value === undefined && { code: 'required' })
      return value ?? Number.NaN
    },
    name(field: string, typed: string) {
      check(field, !typed.trim() && { code: 'required' })
      return text(field, typed, MAX_NAME_LENGTH)
    },
    note: (field: string, typed: string) =>
      text(field, typed, MAX_NOTE_LENGTH) || undefined,
    result: <T>(value: T): FormResult<T> => ({
      value: Object.keys(problems).length === 0 ? value : undefined,
      problems,
    }),
  }
}
