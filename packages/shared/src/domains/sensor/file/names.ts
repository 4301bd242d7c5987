import { MAX_NAME_LENGTH } from '../../common/fields'

const tidy = (text: string) => text.replace(/[\s_]+/g, ' ').trim()

/** What stays the same between exports: "Tent" of "Tent_export_202603141200 (1).csv". */
const stemOf = (fileName: string) =>
  tidy(
    tidy(fileName.replace(/( ?\(\d+\))?\.\w+$/, ''))
      .replace(
        /(20\d\d[-. ]?\d\d[-. ]?\d\d|\d\d?[-.]\d\d?[-.]20\d\d|\d{8}).*/,
        ''
      )
      .replace(/-?\b(export|data|history|starts)\b/gi, '')
      .replace(/^[\s-]+|[\s-]+$/g, '')
  )

/** A name for a sensor that none of the file's earlier sensors has. */
export function sensorName(
  written: string,
  fileName: string,
  earlier: readonly { name: string }[]
) {
  const label = tidy(written)
  const full = /^\d*$/.test(label)
    ? `${stemOf(fileName) || 'Sensor'} ${label}`
    : label
  const base = full.slice(0, MAX_NAME_LENGTH - 4).trim()
  let name = base
  for (let n = 2; earlier.some((other) => other.name === name); n++)
    name = `${base} ${n}`
  return name
}
