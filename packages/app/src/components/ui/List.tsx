import {
  // biome-ignore lint/style/noRestrictedImports: the one place that may
  FlashList,
  type FlashListProps,
  type FlashListRef,
  useFlashListContext,
} from '@shopify/flash-list'
import type { Ref } from 'react'
import { Platform, View, type ViewProps } from 'react-native'

/**
 * A list of any length. Only the rows in view are drawn. It changes its layouts
 * while rendering, so its data must not come from a transition or deferred value.
 */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }
) {
  return (
    <FlashList
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // A browser takes any scrolling for a drag, and would end the typing
      // that shortened the list.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      // As on phones. Twice that, the browser's default, slows a search's keystrokes.
      drawDistance={250}
      CellRendererComponent={Cell}
      {...props}
    />
  )
}

/**
 * A browser reports layouts late, and FlashList throws on one for a row that
 * a shrunken list no longer has.
 */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const list = useFlashListContext()
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (list?.getRef()?.getLayout(index)) onLayout?.(event)
      }}
    />
  )
}
