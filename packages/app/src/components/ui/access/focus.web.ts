import { usePathname } from 'expo-router'
import { useEffect } from 'react'

/** What had the focus, latest first. */
let trail: HTMLElement[] = []

function remember({ target }: FocusEvent) {
  if (target instanceof HTMLElement && target !== document.body)
    trail = [
      target,
      ...trail.filter((old) => old !== target && old.isConnected),
    ]
}

const all = (selector: string) => [
  ...document.querySelectorAll<HTMLElement>(selector),
]

/** False for what is gone or out of sight. */
function takesFocus(element: HTMLElement) {
  if (element.role === 'heading') element.tabIndex = -1
  element.focus({ preventScroll: true })
  return (
    document.activeElement === element &&
    element.checkVisibility({ visibilityProperty: true })
  )
}

/**
 * If the focus went away with a screen or sheet, gives it to what last had it
 * on the screen now in front, or else to that screen's title.
 */
export function recoverFocus() {
  requestAnimationFrame(() => {
    const [latest, ...earlier] = trail
    if (!latest || takesFocus(latest)) return
    // Each of a plant's tabs draws a tab bar of its own.
    const twins = latest.role === 'tab' ? all('[aria-selected=true]') : []
    const candidates = [...twins, ...earlier, ...all('[role=heading]')]
    candidates.some(takesFocus)
  })
}

export function FocusKeeper() {
  const pathname = usePathname()
  useEffect(() => {
    document.addEventListener('focusin', remember)
    return () => document.removeEventListener('focusin', remember)
  }, [])
  // biome-ignore lint/correctness/useExhaustiveDependencies: runs for each new screen
  useEffect(() => recoverFocus(), [pathname])
  return null
}
