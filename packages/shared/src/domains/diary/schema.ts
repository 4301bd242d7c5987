import * as Schema from 'effect/Schema'
import type { Digest } from '../entry/digest'
import { Entry } from '../entry/schema'
import { Grow } from '../grow/schema'
import { Plant } from '../plant/schema'
import { Recipe } from '../recipe/schema'
import { SensorHour, SensorImport } from '../sensor/schema'
import { DEFAULT_SETTINGS, Settings } from '../settings/schema'
import { Favorite, OwnStrain, StrainNote } from '../strain/schema'
import { DEFAULT_TARGETS } from '../target/defaults'
import { TargetRange, targetKey } from '../target/schema'
import { Todo } from '../todo/schema'

/** The version of everything stored and exported. */
export const FORMAT_VERSION = 1

/** The collections that stay small, and are therefore always in memory. */
export const Collections = Schema.Struct({
  grows: Schema.Array(Grow),
  plants: Schema.Array(Plant),
  targets: Schema.Array(TargetRange),
  favorites: Schema.Array(Favorite),
  strainNotes: Schema.Array(StrainNote),
  ownStrains: Schema.Array(OwnStrain),
  recipes: Schema.Array(Recipe),
  todos: Schema.Array(Todo),
  sensorImports: Schema.Array(SensorImport),
})
export type Collections = typeof Collections.Type
export type CollectionName = keyof Collections

export const COLLECTION_NAMES = Object.keys(
  Collections.fields
) as CollectionName[]

/** Everything a grower has stored, photo files aside. */
export const Diary = Schema.Struct({
  settings: Settings,
  ...Collections.fields,
  entries: Schema.Array(Entry),
  sensorHours: Schema.Array(SensorHour),
})
export type Diary = typeof Diary.Type

export type ListName = Exclude<keyof Diary, 'settings'>

/** What makes two records of a list the same record. */
export const KEY_OF: {
  readonly [K in ListName]: (record: Diary[K][number]) => string
} = {
  grows: (grow) => grow.id,
  plants: (plant) => plant.id,
  targets: targetKey,
  favorites: (favorite) => favorite.strainId,
  strainNotes: (note) => note.strainId,
  ownStrains: (strain) => strain.id,
  recipes: (recipe) => recipe.id,
  todos: (todo) => todo.id,
  sensorImports: (sensorImport) => sensorImport.id,
  entries: (entry) => entry.id,
  sensorHours: (hour) => `${hour.importId} ${hour.at}`,
}

export const EMPTY_DIARY: Diary = {
  settings: DEFAULT_SETTINGS,
  grows: [],
  plants: [],
  targets: DEFAULT_TARGETS,
  favorites: [],
  strainNotes: [],
  ownStrains: [],
  recipes: [],
  todos: [],
  sensorImports: [],
  entries: [],
  sensorHours: [],
}

/**
 * The diary without its entries and sensor hours: what a launch loads. A part
 * that a commit left alone keeps its identity.
 */
export interface Outline extends Collections {
  readonly settings: Settings
  /** By plant id. A plant without entries may have none. */
  readonly digests: Pick<ReadonlyMap<string, Digest>, 'get'>
}
