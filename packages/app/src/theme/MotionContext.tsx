import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react'
import { AccessibilityInfo } from 'react-native'

const ReducedMotionContext = createContext<boolean | undefined>(undefined)

/** Undefined until the system has answered. */
export const useMotionSetting = () => useContext(ReducedMotionContext)

/** Follows the system setting live, which Reanimated's own hook doesn't. */
export const useReducedMotion = () => useMotionSetting() ?? true

export function MotionProvider({ children }: { children: ReactNode }) {
  const [isReduced, setReduced] = useState<boolean>()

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
