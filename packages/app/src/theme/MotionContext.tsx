import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react'
import { AccessibilityInfo } from 'react-native'
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated'

const ReducedMotionContext = createContext(true)

/** Follows the system setting live, which Reanimated's own hook doesn't. */
export const useReducedMotion = () => useContext(ReducedMotionContext)

export function MotionProvider({ children }: { children: ReactNode }) {
  const [isReduced, setReduced] = useState(true)
  const [wasSwitchedOn, setSwitchedOn] = useState(false)

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced)
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      (isOn) => {
        setReduced(isOn)
        setSwitchedOn(isOn)
      }
    )
    return () => subscription.remove()
  }, [])

  return (
    <ReducedMotionContext value={isReduced}>
      {/* Reanimated, which moves the toasts, reads the setting only at launch. */}
      {wasSwitchedOn && <ReducedMotionConfig mode={ReduceMotion.Always} />}
      {children}
    </ReducedMotionContext>
  )
}
