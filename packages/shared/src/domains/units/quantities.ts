import * as Schema from 'effect/Schema'
import { round } from '../common/round'
import type { Units } from './schema'

/** One way to show a quantity: shown = stored × factor + offset. */
export interface Scale {
  readonly symbol: string
  /** The fewest and the most decimals shown. */
  readonly decimals: readonly [number, number]
  readonly factor: number
  readonly offset: number
}

interface QuantityRule {
  readonly min: number
  readonly max: number
  /** The minimum itself is refused. */
  readonly aboveMin?: boolean
  readonly whole?: boolean
  /** Decimals kept when storing, if not four. */
  readonly storedDecimals?: number
  readonly scale: (units: Units) => Scale
}

const ML_PER_GALLON = 3785.411784
const GRAMS_PER_OUNCE = 28.349523125

const scale = (
  symbol: string,
  decimals: Scale['decimals'],
  factor = 1,
  offset = 0
): Scale => ({ symbol, decimals, factor, offset })

const MILLILITRES = scale('ml', [0, 2])
const LITRES = scale('L', [0, 3], 1 / 1000)
const GALLONS = scale('gal', [0, 3], 1 / ML_PER_GALLON)

const always = (only: Scale) => () => only

const by =
  <K extends keyof Units>(setting: K, scales: Record<Units[K], Scale>) =>
  (units: Units) =>
    scales[units[setting]]

const TABLE = {
  temp: {
    min: -10,
    max: 50,
    scale: by('tempUnit', {
      C: scale('°C', [1, 1]),
      F: scale('°F', [1, 1], 1.8, 32),
    }),
  },
  rh: { min: 0, max: 100, scale: always(scale('%', [0, 1])) },
  vpd: { min: 0, max: 20, scale: always(scale('kPa', [2, 2])) },
  ph: { min: 0, max: 14, scale: always(scale('', [1, 2])) },
  ec: {
    min: 0,
    max: 10,
    scale: by('ecUnit', {
      ms: scale('mS/cm', [1, 2]),
      ppm500: scale('ppm', [0, 0], 500),
      ppm700: scale('ppm', [0, 0], 700),
    }),
  },
  dli: { min: 0, max: 260, scale: always(scale('mol/m²/d', [1, 1])) },
  ppfd: { min: 0, max: 3000, scale: always(scale('µmol/m²/s', [0, 2])) },
  hours: { min: 0, max: 24, scale: always(scale('h', [0, 2])) },
  amount: {
    min: 0,
    max: 1_000_000,
    aboveMin: true,
    storedDecimals: 2,
    scale: by('volumeUnit', { ml: MILLILITRES, l: LITRES, gal: GALLONS }),
  },
  mixVolume: {
    min: 0,
    max: 1_000_000,
    aboveMin: true,
    scale: by('volumeUnit', { ml: LITRES, l: LITRES, gal: GALLONS }),
  },
  concentrate: { min: 0, max: 250_000, scale: always(MILLILITRES) },
  dosage: {
    min: 0,
    max: 250,
    aboveMin: true,
    scale: by('dosageUnit', {
      perL: scale('ml/L', [0, 2]),
      perGal: scale('ml/gal', [0, 2], ML_PER_GALLON / 1000),
    }),
  },
  leafOffset: {
    min: -10,
    max: 10,
    scale: by('tempUnit', {
      C: scale('°C', [0, 1]),
      F: scale('°F', [0, 1], 1.8),
    }),
  },
  weight: {
    min: 0,
    max: 100_000,
    aboveMin: true,
    scale: by('weightUnit', {
      g: scale('g', [0, 1]),
      oz: scale('oz', [0, 2], 1 / GRAMS_PER_OUNCE),
    }),
  },
  watts: {
    min: 1,
    max: 100_000,
    whole: true,
    scale: always(scale('W', [0, 0])),
  },
  vegDays: { min: 0, max: 730, whole: true, scale: always(scale('', [0, 0])) },
  days: { min: 1, max: 365, whole: true, scale: always(scale('', [0, 0])) },
  potency: { min: 0, max: 50, scale: always(scale('%', [0, 2])) },
} satisfies Record<string, QuantityRule>

export type Quantity = keyof typeof TABLE

/** Bounds, units and decimals of every number the diary takes. */
export const QUANTITIES: Record<Quantity, QuantityRule> = TABLE

export const scaleOf = (quantity: Quantity, units: Units) =>
  QUANTITIES[quantity].scale(units)

export function toShown(quantity: Quantity, stored: number, units: Units) {
  const { factor, offset, decimals } = scaleOf(quantity, units)
  return round(stored * factor + offset, decimals[1])
}

export function toStored(quantity: Quantity, shown: number, units: Units) {
  const { max, storedDecimals = 4 } = QUANTITIES[quantity]
  const { factor, offset } = scaleOf(quantity, units)
  const stored = round((shown - offset) / factor, storedDecimals)
  // The maximum can round up on its way to another unit.
  return stored > max && shown === toShown(quantity, max, units) ? max : stored
}

export function isInBounds(quantity: Quantity, stored: number) {
  const { min, max, aboveMin } = QUANTITIES[quantity]
  return (aboveMin ? stored > min : stored >= min) && stored <= max
}

/** The schema of a quantity's stored values. */
export function Measured(quantity: Quantity): Schema.Codec<number> {
  const { min, max, aboveMin = false, whole } = QUANTITIES[quantity]
  return (whole ? Schema.Int : Schema.Finite).check(
    Schema.isBetween({ minimum: min, maximum: max, exclusiveMinimum: aboveMin })
  )
}
