/** The keys of an English namespace, with any text: a missing one fails tsc. */
export type Translation<English> = {
  readonly [Key in keyof English]: English[Key] extends string
    ? string
    : Translation<English[Key]>
}
