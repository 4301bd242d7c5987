// A browser makes room for the keyboard itself, and brings its own Next key.
export {
  Fragment as AboveKeyboard,
  Fragment as KeyboardInset,
  Fragment as KeyboardKeys,
  Fragment as KeyboardProvider,
} from 'react'
export { ScrollView as KeyboardScroll } from 'react-native'
