import type { Entry } from '../entry/schema'

export type PhotoEntry = Entry & { readonly photoUri: string }

/** Turns a diary, newest first, into its photos, oldest first. */
export const photosOf = (entries: readonly Entry[]) =>
  entries
    .filter((entry): entry is PhotoEntry => entry.photoUri !== undefined)
    .reverse()
