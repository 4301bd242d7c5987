import { createRef } from 'react'

const region = createRef<HTMLDivElement>()
const KEPT_MS = 2500

/** A browser reads a live region only if it was there before its text. */
export const Announcer = () => (
  <div ref={region} role="status" className="absolute scale-0" />
)

export function announceToast(message: string) {
  // A new node, so that the same words are read a second time.
  const text = new Text(message)
  region.current?.replaceChildren(text)
  setTimeout(() => text.remove(), KEPT_MS)
}
