import * as Schema from 'effect/Schema'

/** The units shown. Stored values are always °C, ml, ml/L, mS/cm and g. */
export const Units = Schema.Struct({
  tempUnit: Schema.Literals(['C', 'F']),
  volumeUnit: Schema.Literals(['ml', 'l', 'gal']),
  dosageUnit: Schema.Literals(['perL', 'perGal']),
  ecUnit: Schema.Literals(['ms', 'ppm500', 'ppm700']),
  weightUnit: Schema.Literals(['g', 'oz']),
})
export type Units = typeof Units.Type

export const STORED_UNITS: Units = {
  tempUnit: 'C',
  volumeUnit: 'ml',
  dosageUnit: 'perL',
  ecUnit: 'ms',
  weightUnit: 'g',
}
