import * as Schema from 'effect/Schema'
import { Diary } from './schema'

/** Decodes a part of a diary from parsed JSON. Throws where it doesn't fit. */
export const decodePart = <K extends keyof Diary>(name: K, json: unknown) =>
  Schema.decodeUnknownSync(Diary.fields[name])(json) as Diary[K]

/** A part as it will read back, without undefined fields. Throws if it won't. */
export const asStored = <K extends keyof Diary>(name: K, part: unknown) =>
  decodePart(name, JSON.parse(JSON.stringify(part)))
