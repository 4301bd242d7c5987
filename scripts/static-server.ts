import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import sirv from 'sirv'

/** Serves an exported app on localhost, by default on any free port. */
export async function serve(folder: string, port = 0) {
  const server = createServer(sirv(folder, { single: true, etag: true }))
  await once(server.listen(port, 'localhost'), 'listening')
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  }
}
