import { existsSync } from 'node:fs'
import { serve } from './static-server'

if (!existsSync('dist/web/index.html')) {
  console.error('There is no web build yet. Run `npm run build:web` first.')
  process.exit(1)
}

serve('dist/web', Number(process.argv[2] ?? 8090)).then(({ url }) =>
  console.log(`Fanleaf is at ${url}`)
)
