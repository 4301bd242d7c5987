import { useLayoutEffect, useState } from 'react'

/**
 * Shows what was typed for one render, until `value` has caught up. On a phone
 * a sheet gets its props a render late, and TextInput would meanwhile put the
 * old text back, which moves the cursor and ends a word being composed.
 */
export function useEchoedText(value: string, onChange: (text: string) => void) {
  const [typed, setTyped] = useState<string>()
  useLayoutEffect(() => {
    if (typed !== undefined) setTyped(undefined)
  }, [typed])
  return {
    value: typed ?? value,
    onChangeText: (text: string) => {
      setTyped(text)
      onChange(text)
    },
  }
}
