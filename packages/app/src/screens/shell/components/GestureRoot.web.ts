// A browser's gestures need no root, so a launch needn't load their library.
export { Fragment as GestureRoot } from 'react'
