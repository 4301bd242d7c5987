import { Diary } from './schema'
import { sparseDecoder } from './sparse-decoder'

/** Decodes a part of a diary from parsed JSON. Throws where it doesn't fit. */
export const decodePart = <K extends keyof Diary>(name: K, json: unknown) =>
  sparseDecoder<unknown>(Diary.fields[name])(json) as Diary[K]

/** A part as it will read back, without undefined fields. Throws if it won't. */
export const asStored = <K extends keyof Diary>(name: K, part: unknown) =>
  decodePart(name, JSON.parse(JSON.stringify(part)))
