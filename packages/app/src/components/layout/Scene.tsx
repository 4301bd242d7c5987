import { useIsFocused } from 'expo-router'
import { Fragment, type ReactNode } from 'react'
import { View } from 'react-native'
import { cx } from '@/utils/join'

/**
 * A navigator's screen. Out of sight it stays in a browser's layout: a list
 * without a size loses its place, and draws every row that it has.
 */
function Scene({ children }: { children: ReactNode }) {
  return (
    <View
      className={cx(
        'flex-1 web:absolute web:inset-0',
        !useIsFocused() && 'web:invisible web:[content-visibility:hidden]'
      )}
    >
      {children}
    </View>
  )
}

/** A navigator's `screenLayout`. */
export const inScene = ({ children }: { children: ReactNode }) => (
  <Scene>{children}</Scene>
)

interface ScenesProps {
  state: { routes: readonly { key: string }[] }
  descriptors: Record<string, { render: () => ReactNode }>
}

/** All of a navigator's screens, one over the other, and nothing around them. */
export function Scenes({ state, descriptors }: ScenesProps) {
  return state.routes.map(({ key }) => (
    <Fragment key={key}>{descriptors[key]?.render()}</Fragment>
  ))
}
