import { ParkedDraft } from '@fanleaf/shared/photo/draft'
import * as Effect from 'effect/Effect'
import * as Option from 'effect/Option'
import * as Schema from 'effect/Schema'
import { KeyValue, sideKey } from '@/services/store/key-value'

const KEY = sideKey('photo-draft')

const decode = Schema.decodeUnknownOption(Schema.fromJsonString(ParkedDraft))

export const parkDraft = (draft: ParkedDraft) =>
  KeyValue.use((storage) => storage.set(KEY, JSON.stringify(draft)))

/** The photo form that was open when the system ended the app, if any. */
export const getParkedDraft = KeyValue.use((storage) =>
  Effect.map(storage.get(KEY), (text) => Option.getOrUndefined(decode(text)))
)

export const dropParkedDraft = Effect.ignore(
  KeyValue.use((storage) => storage.remove([KEY]))
)
