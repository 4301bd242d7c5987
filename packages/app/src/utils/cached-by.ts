/** Makes each value once, when its key is first asked for. */
export function cachedBy<Key, Value extends object>(make: (key: Key) => Value) {
  const made = new Map<Key, Value>()
  return (key: Key) => {
    const value = made.get(key) ?? make(key)
    made.set(key, value)
    return value
  }
}
