/** A file that is read piece by piece, so that its size doesn't matter. */
export interface FileSource {
  readonly name: string
  readonly size: number
  /** Fewer bytes than asked for only at the end of the file. */
  readonly read: (offset: number, length: number) => Promise<Uint8Array>
}
