import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
} from 'react'
import { BackHandler, Keyboard, View } from 'react-native'
import type { OverlayProps } from '@/components/ui/overlay/overlay-props'
import { useProvided } from '@/contexts/useProvided'

type Overlays = Readonly<Record<string, OverlayProps>>

const HostContext = createContext<
  Dispatch<SetStateAction<Overlays>> | undefined
>(undefined)

/**
 * Draws sheets and dialogs above the screens. A native Modal would also cover
 * toasts and the app lock, and iOS can't open one while another closes.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState<Overlays>({})
  const open = Object.entries(overlays)
  const top = open.at(-1)?.[1]

  useEffect(() => {
    if (!top) return undefined
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        top.onClose()
        return true
      }
    )
    return () => subscription.remove()
  }, [top])

  return (
    <HostContext value={setOverlays}>
      <View
        collapsable={false}
        aria-hidden={top !== undefined}
        className="flex-1"
      >
        {children}
      </View>
      {open.map(([id, overlay]) => (
        <View
          key={id}
          // Flattened away, it would never hear VoiceOver's escape gesture.
          collapsable={false}
          role="dialog"
          aria-hidden={overlay !== top}
          onAccessibilityEscape={overlay.onClose}
          className="absolute inset-0"
        >
          {overlay.children}
        </View>
      ))}
    </HostContext>
  )
}

/** Its children render at the root, where a screen's own contexts don't reach. */
export function Overlay(props: OverlayProps) {
  const setOverlays = useProvided(HostContext)
  const id = useId()

  useLayoutEffect(
    () => setOverlays((all) => ({ ...all, [id]: props })),
    [setOverlays, id, props]
  )

  useLayoutEffect(() => {
    Keyboard.dismiss()
    return () => setOverlays(({ [id]: _closed, ...others }) => others)
  }, [setOverlays, id])

  return null
}
