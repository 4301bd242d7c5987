import type { PressableProps, Role } from 'react-native'

/** A phone's system handles a hardware keyboard itself. */
export const choiceKeys = (_role: Role): PressableProps['onKeyDown'] =>
  undefined
