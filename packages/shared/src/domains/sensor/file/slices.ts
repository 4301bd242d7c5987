import Papa from 'papaparse'
import type { FileSource } from '../../common/file-source'
import { refused } from '../errors'

export type Row = readonly string[]

const SLICE_BYTES = 64 * 1024

/** Hands over the text in runs of whole lines, with the share read so far. */
export async function eachSlice(
  file: FileSource,
  take: (text: string, share: number) => Promise<void>
) {
  const decoder = new TextDecoder()
  let rest = ''
  for (let offset = 0; offset < file.size; offset += SLICE_BYTES) {
    const end = Math.min(offset + SLICE_BYTES, file.size)
    const more = end < file.size
    const bytes = await file.read(offset, end - offset).catch(() => {
      throw refused({ code: 'unreadable' })
    })
    const raw = rest + decoder.decode(bytes, { stream: more })
    if (offset === 0) refuseOtherKinds(raw.slice(0, 256))
    // A CR at the very end may be half of a CRLF, so it waits for the next slice.
    const text = raw.includes('\r')
      ? raw
          .split('\r\n')
          .join('\n')
          .replace(more ? /\r(?!$)/g : /\r/g, '\n')
      : raw
    const cut = more ? text.lastIndexOf('\n') : text.length
    if (cut < 0) throw refused({ code: 'notSensorFile', columns: [] })
    rest = text.slice(cut + 1)
    await take(text.slice(0, cut), end / file.size)
  }
}

function refuseOtherKinds(start: string) {
  if (start.startsWith('PK\x03\x04')) throw refused({ code: 'archive' })
  if (start.startsWith('%PDF') || start.includes('\0'))
    throw refused({ code: 'notText' })
}

const split = (text: string, delimiter: string) =>
  Papa.parse<string[]>(text, { delimiter, newline: '\n' })

/** One row per line, so that a row's place gives its line number. */
export function rowsOf(text: string, delimiter: string): Row[] {
  if (text === '') return [[]]
  if (!text.includes('"')) return split(text, delimiter).data
  const tight = text.replaceAll(`${delimiter} "`, `${delimiter}"`)
  const { data, errors } = split(tight, delimiter)
  const lines = tight.split('\n')
  if (errors.length > 0) {
    // A stray quote would swallow the lines below, and `"Power" (dBm)` the next cell.
    const needless = new RegExp(`"([^"${delimiter}]*)"`, 'g')
    return lines.map(
      (line) => split(line.replace(needless, '$1'), delimiter).data[0] ?? []
    )
  }
  if (data.length === lines.length) return data
  return data.flatMap((row) =>
    row
      .join('')
      .split('\n')
      .map((_, index) => (index === 0 ? row : []))
  )
}

export const isBlank = (row: Row) => row.join('').trim() === ''
