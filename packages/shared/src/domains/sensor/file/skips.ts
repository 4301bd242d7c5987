import type { Excerpt, Skipped, SkipReason } from '../preview'

const MAX_EXAMPLES = 5
const MAX_EXCERPT_LENGTH = 80

/** Counts what was left out, and keeps the first few of each reason. */
export class Skips {
  private readonly found = new Map<
    SkipReason,
    { count: number; examples: Excerpt[] }
  >()

  add(reason: SkipReason, line: number, text: string) {
    const entry = this.found.get(reason) ?? { count: 0, examples: [] }
    if (entry.count++ >= MAX_EXAMPLES) return
    entry.examples.push({
      line,
      text: text.trim().slice(0, MAX_EXCERPT_LENGTH),
    })
    this.found.set(reason, entry)
  }

  list(): Skipped[] {
    return [...this.found].map(([reason, entry]) => ({ reason, ...entry }))
  }
}
