import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { press, settle } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'

export const csv = (...lines) => `${lines.join('\n')}\n`

export const openImport = ({
  url = '/grow/tent/import',
  layer,
  ...lists
}: any = {}) =>
  openApp({
    url,
    layer,
    diary: aDiary({ grows: [aGrow()], plants: [aPlant()], ...lists }),
  })

export async function pick(app, content, name = 'Tent.csv') {
  app.fileExchange.offer(name, content)
  await press(/^Choose (a|another) file$/)
  await settle()
}
