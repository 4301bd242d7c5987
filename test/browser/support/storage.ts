import { valuesOf } from '@test/stand-ins/stored-diary'

/** Puts a diary into the browser's own storage, as an earlier visit would have. */
export async function storeDiary(page, diary) {
  await page.goto('/metadata.json')
  await page.evaluate(
    (pairs) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open('fanleaf')
        request.onupgradeneeded = () =>
          request.result.createObjectStore('values')
        request.onerror = () => reject(request.error)
        request.onsuccess = () => {
          const transaction = request.result.transaction('values', 'readwrite')
          for (const [key, text] of JSON.parse(pairs))
            transaction.objectStore('values').put(text, key)
          transaction.oncomplete = () => resolve(request.result.close())
        }
      }),
    JSON.stringify([...(await valuesOf(diary))])
  )
}

/** Leaves the app and deletes its store. Snapshots and photos stay. */
export async function loseStore(page) {
  await page.goto('/metadata.json')
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.deleteDatabase('fanleaf').onsuccess = resolve
      })
  )
}
