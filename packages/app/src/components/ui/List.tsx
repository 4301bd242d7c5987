import {
  // biome-ignore lint/style/noRestrictedImports: the one place that may
  FlashList,
  type FlashListProps,
  type FlashListRef,
  useFlashListContext,
} from '@shopify/flash-list'
import {
  type ComponentRef,
  type Ref,
  type RefObject,
  useLayoutEffect,
} from 'react'
import { Platform, View, type ViewProps } from 'react-native'
import { placeRow } from '@/components/ui/access/row-order'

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

interface CellProps extends ViewProps {
  index: number
  ref: RefObject<ComponentRef<typeof View> | null>
}

/**
 * A browser reports layouts late, and FlashList throws on one for a row that
 * a shrunken list no longer has.
 */
function Cell({ index, onLayout, ...props }: CellProps) {
  const list = useFlashListContext()
  useLayoutEffect(() => placeRow(props.ref.current, index), [props.ref, index])
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (list?.getRef()?.getLayout(index)) onLayout?.(event)
      }}
    />
  )
}
