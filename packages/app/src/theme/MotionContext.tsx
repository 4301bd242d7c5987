import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react'
import { AccessibilityInfo } from 'react-native'

const ReducedMotionContext = createContext(true)

/** Follows the system setting live, which Reanimated's own hook doesn't. */
export const useReducedMotion = () => useContext(ReducedMotionContext)

export function MotionProvider({ children }: { children: ReactNode }) {
  const [isReduced, setReduced] = useState(true)

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced)
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduced
    )
    return () => subscription.remove()
  }, [])

  return (
    <ReducedMotionContext value={isReduced}>{children}</ReducedMotionContext>
  )
}
