import { createStandardRouterNavigator, StackRouter } from 'expo-router'

/** A `Slot` that takes guards. It draws the current route and nothing around it. */
export const Switch = createStandardRouterNavigator(
  ({ state, descriptors }) => {
    const current = state.routes[state.index]
    return current && descriptors[current.key]?.render()
  },
  StackRouter
)
