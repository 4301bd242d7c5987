import { grows, sensorImport } from './grows'
import { entryForm, pastRuns, plantLife, plantTabs } from './plants'
import { firstLaunch, recovery, settings } from './safety'
import { strains } from './strains'

/** Every screen, sheet and kind of dialog. Each leg takes a guide and starts afresh. */
export const TOUR = {
  'the first launch': firstLaunch,
  grows,
  'a plant’s tabs': plantTabs,
  'the entry form': entryForm,
  'a plant’s life': plantLife,
  'past runs': pastRuns,
  strains,
  'the sensor import': sensorImport,
  'settings and backups': settings,
  recovery,
}
