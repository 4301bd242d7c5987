import type { PressableProps, Role } from 'react-native'

/** What a control needs besides its role and hint. A phone needs nothing. */
export const controlProps = (
  _role: Role,
  _hint: string | undefined
): PressableProps => ({})
