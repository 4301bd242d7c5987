import type { ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { FieldsProps } from '@/components/ui/access/fields-props'
import { IconButton } from '@/components/ui/IconButton'
import { useTranslation } from '@/i18n/useTranslation'

export { KeyboardProvider } from 'react-native-keyboard-controller'

interface Props {
  children: ReactNode
}

// The Save bar, and the traffic light or error under the focused field.
const CLEARANCE = 150

/** Fills its parent, less the keyboard. */
export function KeyboardInset({ children }: Props) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  )
}

/** Scrolls the focused field clear of the keyboard. */
export function KeyboardScroll({
  ref,
  children,
}: Props & { ref: FieldsProps['scroller'] }) {
  return (
    <KeyboardAwareScrollView
      ref={(view) => {
        ref.current = view
      }}
      bottomOffset={CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </KeyboardAwareScrollView>
  )
}

export function AboveKeyboard({ children }: Props) {
  return (
    <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }}>
      {children}
    </KeyboardStickyView>
  )
}

/** Next and Done, since number pads have no Return key. */
export function KeyboardKeys() {
  const { t } = useTranslation()
  if (!useKeyboardState((keyboard) => keyboard.isVisible)) return null
  return (
    <>
      <IconButton
        icon="keyboard-hide"
        label={t('common.done')}
        onPress={() => void KeyboardController.dismiss()}
      />
      <IconButton
        icon="keyboard-tab"
        label={t('common.nextField')}
        onPress={() => KeyboardController.setFocusTo('next')}
      />
    </>
  )
}
