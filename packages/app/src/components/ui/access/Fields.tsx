import { createContext, useContext } from 'react'
import { KeyboardController } from 'react-native-keyboard-controller'
import type { FieldsProps, Reveal } from '@/components/ui/access/fields-props'
import { useReducedMotion } from '@/theme/MotionContext'

const ScrollerContext = createContext<FieldsProps['scroller']>({
  current: null,
})

const MARGIN = 8

/** Holds a form's fields. On a phone, Return only closes the keyboard. */
export const Fields = ({ scroller, children }: FieldsProps) => (
  <ScrollerContext value={scroller}>{children}</ScrollerContext>
)

export function useReveal(): Reveal {
  const scroller = useContext(ScrollerContext)
  const animated = !useReducedMotion()
  return async (field, input) => {
    // Gaining the focus scrolls by itself.
    if (input && !input.isFocused()) return input.focus()
    // Awaited, since a closing keyboard scrolls the form back to where it was.
    if (!input) await KeyboardController.dismiss()
    const content = scroller.current?.getInnerViewRef()
    if (content)
      field.measureLayout(content, (_, top) =>
        scroller.current?.scrollTo({ y: Math.max(top - MARGIN, 0), animated })
      )
  }
}
