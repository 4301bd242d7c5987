export const sizeOf = (pieces: readonly Uint8Array[]) =>
  pieces.reduce((sum, piece) => sum + piece.length, 0)

export function joinBytes(pieces: readonly Uint8Array[]) {
  const whole = new Uint8Array(sizeOf(pieces))
  let offset = 0
  for (const piece of pieces) {
    whole.set(piece, offset)
    offset += piece.length
  }
  return whole
}
