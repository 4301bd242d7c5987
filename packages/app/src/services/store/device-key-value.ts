import AsyncStorage from '@react-native-async-storage/async-storage'
import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import { tryRead, tryWrite } from '@/services/store/attempts'
import { KeyValue } from '@/services/store/key-value'

// Not getItem: it reports a value cut down to nothing as one never written.
async function read(keys: readonly string[]) {
  const pairs = keys.length ? await AsyncStorage.multiGet(keys) : []
  return pairs.map(([, text]) => text ?? undefined)
}

// AsyncStorage refuses some empty lists, so it is handed none.
export const DeviceKeyValue = Layer.succeed(KeyValue, {
  get: (key) => tryRead(async () => (await read([key]))[0]),
  getMany: (keys) => tryRead(() => read(keys)),
  keys: tryRead(() => AsyncStorage.getAllKeys()),
  set: (key, text) => tryWrite(() => AsyncStorage.setItem(key, text)),
  setMany: (pairs) =>
    pairs.length ? tryWrite(() => AsyncStorage.multiSet(pairs)) : Effect.void,
  remove: (keys) =>
    keys.length ? tryWrite(() => AsyncStorage.multiRemove(keys)) : Effect.void,
  // A phone runs one copy of the app.
  acquire: Effect.void,
  takeOver: Effect.void,
  onLost: () => () => {},
})
