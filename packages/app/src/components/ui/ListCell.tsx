import { useLayoutEffect, useRef } from 'react'
import { View, type ViewProps } from 'react-native'

/**
 * A FlashList's CellRendererComponent. A browser reports layouts late, and
 * FlashList throws on one for a row that a shrunken list no longer has.
 */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const report = useRef(onLayout)
  useLayoutEffect(() => {
    report.current = onLayout
    return () => {
      report.current = undefined
    }
  }, [onLayout])
  return <View {...props} onLayout={(event) => report.current?.(event)} />
}
