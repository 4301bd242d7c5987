// A phone's screen reader moves its focus from screen to screen by itself.
export const FocusKeeper = () => null
export const recoverFocus = () => undefined
