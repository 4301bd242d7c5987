/** Stores one JPEG under each path, such as `photos/a.jpg`. */
export async function storeJpegs(page, paths, jpeg) {
  await page.goto('/metadata.json')
  await page.evaluate(
    ([keys, bytes]) =>
      new Promise((resolve, reject) => {
        const blob = new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' })
        const request = indexedDB.open('fanleaf-files')
        request.onupgradeneeded = () =>
          request.result.createObjectStore('files')
        request.onerror = () => reject(request.error)
        request.onsuccess = () => {
          const transaction = request.result.transaction('files', 'readwrite')
          for (const key of keys) {
            const [folder, name] = key.split('/')
            const row = { folder, name, blob, modifiedAt: Date.now() }
            transaction.objectStore('files').put(row, key)
          }
          transaction.oncomplete = () => resolve(request.result.close())
        }
      }),
    [paths, [...jpeg]]
  )
}

/** The bytes of every value and file in the browser's databases, by key. */
export async function everythingStored(page) {
  const pairs = await page.evaluate(async () => {
    const answer = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result)
        request.onerror = () => reject(request.error)
      })
    const found = []
    for (const { name } of await indexedDB.databases()) {
      const database = await answer(indexedDB.open(name))
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName)
        const [keys, values] = await Promise.all(
          [store.getAllKeys(), store.getAll()].map(answer)
        )
        for (const [index, value] of values.entries()) {
          const bytes = await new Blob([value.blob ?? value]).arrayBuffer()
          found.push([keys[index], new Uint8Array(bytes)])
        }
      }
      database.close()
    }
    return found
  })
  return new Map(pairs.map(([key, bytes]) => [key, Buffer.from(bytes)]))
}

export const storedKeys = async (page) => [
  ...(await everythingStored(page)).keys(),
]

export const storedPictures = async (page) =>
  (await storedKeys(page)).filter((key) => key.endsWith('.jpg'))
