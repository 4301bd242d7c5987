import { firstLaunch } from './first-launch'
import { grows, sensorImport } from './grows'
import { entryForm, pastRuns, plantLife, plantTabs } from './plants'
import { settings } from './safety'
import { strains } from './strains'
import { lockAndCrash, recovery, unopened } from './trouble'

/**
 * Every screen, sheet and kind of dialog. Each leg takes a guide, starts afresh,
 * and must stop at its routes.
 */
export const TOUR = {
  'the first launch': {
    leg: firstLaunch,
    routes: ['/welcome', '/grow/new', '/grow/:/new-plant'],
  },
  grows: {
    leg: grows,
    routes: [
      '/',
      '/grow/:',
      '/grow/:/edit',
      '/grow/:/summary',
      '/grow/:/readings',
    ],
  },
  'a plant’s tabs': {
    leg: plantTabs,
    routes: [
      '/plant/:',
      '/plant/:/diary',
      '/plant/:/charts',
      '/plant/:/photos',
      '/entry/:/:',
      '/photo/:',
      '/photo/:/compare',
    ],
  },
  'the entry form': { leg: entryForm, routes: ['/grow/:/new-entry'] },
  'a plant’s life': {
    leg: plantLife,
    routes: ['/edit-plant/:', '/move-plant/:', '/end-plant/:', '/harvest/:'],
  },
  'past runs': {
    leg: pastRuns,
    routes: ['/summary/:', '/compare/:', '/compare/:/:'],
  },
  strains: {
    leg: strains,
    routes: ['/strains', '/strain/new', '/strain/:', '/strain/:/edit'],
  },
  'the sensor import': { leg: sensorImport, routes: ['/grow/:/import'] },
  'settings and backups': {
    leg: settings,
    routes: ['/settings', '/targets', '/privacy'],
  },
  recovery: { leg: recovery, routes: ['/repair', '/found-photos'] },
  'a diary that won’t open': { leg: unopened },
  'the lock and a crash': { leg: lockAndCrash },
}
