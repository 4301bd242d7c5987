import * as Effect from 'effect/Effect'
import { KeyValue } from '@/services/store/key-value'

export const takeOver = KeyValue.use((storage) => storage.takeOver)

/** Gives what stops listening. */
export const onLostToAnotherTab = (listener: () => void) =>
  Effect.map(KeyValue, (storage) => storage.onLost(listener))
