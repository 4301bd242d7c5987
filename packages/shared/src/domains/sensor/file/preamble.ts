import { folded } from '../../common/folded'
import { zoneIn } from './clocks'
import { dateIn, orderShownBy } from './dates'
import type { Head } from './header'
import { dayOrderIn, meaningOf, unitIn } from './words'

const STATES_UNIT = /\bunit[sea]?\b|unidad|einheit|eenheid|°|celsius/
/** With a place after it, an offset would hold for half of the year only. */
const STATES_ZONE = /(?:zone|time base)\W+(?:utc|gmt) ?[\d:+-]*$/i

/** What the lines above the table say about it. */
export function statedAbove({ preamble }: Head) {
  const lines = preamble.map((row) => row.join(' ').trim())
  const units = new Set(
    lines
      .filter((line) => STATES_UNIT.test(folded(line)))
      .flatMap((line) => unitIn(line) ?? [])
  )
  const shown = orderShownBy(
    preamble.flat().flatMap((cell) => dateIn(cell) ?? [])
  )
  const device = preamble.find(
    ([key = '', , more]) => meaningOf(key).role === 'sensor' && !more?.trim()
  )
  return {
    unit: units.size === 1 ? [...units][0] : undefined,
    dayOrder:
      dayOrderIn(lines.join(' ')) ?? (shown === 'mixed' ? undefined : shown),
    zone: zoneIn(lines.find((line) => STATES_ZONE.test(line)) ?? ''),
    device: device?.[1]?.trim() ?? '',
  }
}
