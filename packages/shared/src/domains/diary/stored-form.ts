import * as Schema from 'effect/Schema'
import { Entry } from '../entry/schema'
import { SensorHour } from '../sensor/schema'
import { Diary } from './schema'
import { sparseDecoder } from './sparse-decoder'

const LONG_LISTS: Partial<Record<keyof Diary, (json: unknown) => unknown>> = {
  entries: sparseDecoder(Entry),
  sensorHours: sparseDecoder(SensorHour),
}

/** Decodes a part of a diary from parsed JSON. Throws where it doesn't fit. */
export const decodePart = <K extends keyof Diary>(name: K, json: unknown) =>
  (LONG_LISTS[name] && Array.isArray(json)
    ? json.map(LONG_LISTS[name])
    : Schema.decodeUnknownSync(Diary.fields[name])(json)) as Diary[K]

/** A part as it will read back, without undefined fields. Throws if it won't. */
export const asStored = <K extends keyof Diary>(name: K, part: unknown) =>
  decodePart(name, JSON.parse(JSON.stringify(part)))
