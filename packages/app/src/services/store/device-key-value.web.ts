import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import {
  createStore,
  get,
  getMany,
  keys,
  promisifyRequest,
  set,
} from 'idb-keyval'
import { openElsewhere, tryRead, tryWrite } from '@/services/store/attempts'
import { KeyValue, type Pair } from '@/services/store/key-value'
import { tabLease } from '@/services/store/tab-lease'

/** Outside the app's prefix, so that erasing the diary leaves the tab its turn. */
const WRITER_KEY = 'writer'

const database = createStore('fanleaf', 'values')
const newWriters = new BroadcastChannel('fanleaf-writer')

const lease = tabLease(async (token) => {
  try {
    await set(WRITER_KEY, token, database)
  } catch (error) {
    // A full disk must not shut the diary. The lock alone keeps other tabs out.
    const stored = navigator.locks && (await get<string>(WRITER_KEY, database))
    if (stored) return stored
    throw error
  }
  newWriters.postMessage(null)
  // Not awaited: Firefox asks the user. Plain http has no `storage`.
  navigator.storage?.persist().catch(() => {})
  return token
})

async function read(wanted: readonly string[]) {
  const token = lease.token()
  const [writer, ...texts] = await getMany<string | undefined>(
    [WRITER_KEY, ...wanted],
    database
  )
  if (writer !== token) lease.revoke(token)
  return texts
}

newWriters.onmessage = () => read([]).catch(() => {})

/** Checks the token and writes in one transaction, so no tab gets between. */
const write = (change: (values: IDBObjectStore) => void) =>
  tryWrite(async () => {
    const token = await lease.tokenToWrite()
    if (token === undefined) throw openElsewhere()
    await database('readwrite', async (values) => {
      if ((await promisifyRequest(values.get(WRITER_KEY))) !== token) {
        lease.revoke(token)
        throw openElsewhere()
      }
      change(values)
      await promisifyRequest(values.transaction)
    })
  })

const setMany = (pairs: readonly Pair[]) =>
  write((values) => {
    for (const [key, text] of pairs) values.put(text, key)
  })

const held = (claim: () => Promise<boolean>) =>
  Effect.flatMap(tryRead(claim), (won) =>
    won ? Effect.void : Effect.fail(openElsewhere())
  )

export const DeviceKeyValue = Layer.succeed(KeyValue, {
  get: (key) => tryRead(async () => (await read([key]))[0]),
  getMany: (wanted) => tryRead(() => read(wanted)),
  keys: tryRead(() => keys<string>(database)),
  set: (key, text) => setMany([[key, text]]),
  setMany,
  remove: (unwanted) =>
    write((values) => {
      for (const key of unwanted) values.delete(key)
    }),
  acquire: held(lease.acquire),
  takeOver: held(lease.takeOver),
  onLost: lease.onLost,
})
