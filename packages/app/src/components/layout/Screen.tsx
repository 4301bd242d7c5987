import { type ReactNode, useEffect } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { recoverFocus } from '@/components/ui/access/focus'
import { cx } from '@/utils/join'

/** The centred column that content stands in. */
export const COLUMN = 'w-full max-w-column self-center px-[16px]'

interface Props {
  children: ReactNode
}

/** The page, clear of the status bar and of a notch at either side. */
export function Screen({ children }: Props) {
  const { top, left, right } = useSafeAreaInsets()
  useEffect(recoverFocus, [])
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  )
}

/** Ends a list, so that it scrolls clear of the dock. */
export function DockSpace() {
  return <View style={{ height: useSafeAreaInsets().bottom + 96 }} />
}

/** With `isReadOnly` it takes the focus itself, so that keys can scroll it. */
export function ScreenScroll({
  children,
  isReadOnly,
}: Props & { isReadOnly?: boolean }) {
  return (
    <ScrollView
      tabIndex={isReadOnly ? 0 : undefined}
      className="web:-outline-offset-2"
      keyboardShouldPersistTaps="handled"
    >
      <View className={cx(COLUMN, 'gap-3 pt-1')}>{children}</View>
      <DockSpace />
    </ScrollView>
  )
}

/** Floats a tab bar or a FAB above the home bar. */
export function Dock({ children }: Props) {
  const bottom = Math.max(useSafeAreaInsets().bottom, 16)
  return (
    <View
      pointerEvents="box-none"
      className={cx(
        COLUMN,
        'absolute flex-row items-center justify-end gap-[12px]'
      )}
      style={{ bottom }}
    >
      {children}
    </View>
  )
}

/** A screen's main buttons, under its content. */
export function Footer({ children }: Props) {
  return (
    <View
      className={cx(COLUMN, 'gap-2 pt-2')}
      style={{ paddingBottom: useSafeAreaInsets().bottom + 12 }}
    >
      {children}
    </View>
  )
}
