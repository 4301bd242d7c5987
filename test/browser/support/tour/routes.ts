import { readdirSync } from 'node:fs'

/** The app's addresses, read from its route files: `/grow/:/edit`. */
export const ROUTES = readdirSync('packages/app/app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !/[_+]/.test(file))
  .map((file) => file.slice(0, -'.tsx'.length).split(/[\\/]/))
  .map((parts) => parts.filter((part) => !/^(\(|index$)/.test(part)))
  .map((parts) => `/${parts.join('/')}`.replace(/\[\w+\]/g, ':'))

export function routeOf(url) {
  const { pathname } = new URL(url)
  if (ROUTES.includes(pathname)) return pathname
  return ROUTES.find((route) =>
    new RegExp(`^${route.replaceAll(':', '[^/]+')}$`).test(pathname)
  )
}
