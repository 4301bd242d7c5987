import { STORED_UNITS, type Units } from './schema'

interface Region {
  readonly regionCode: string | null
  readonly temperatureUnit: string | null
  /** Phones report it; browsers don't. */
  readonly measurementSystem: string | null
}

/** The units that a new diary starts with. */
export function unitsFor(region: Region): Units {
  const isCustomary =
    (region.measurementSystem ?? region.regionCode)?.toLowerCase() === 'us'
  return {
    ...STORED_UNITS,
    tempUnit: region.temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    ...(isCustomary && {
      volumeUnit: 'gal',
      dosageUnit: 'perGal',
      weightUnit: 'oz',
    }),
  }
}
