import { FadeIn, FadeOut } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Toaster } from 'sonner-native'
import { Icon } from '@/components/ui/Icon'
import { useColors, useScheme } from '@/theme/ThemeContext'
import { FLOATING_SHADOW, FONTS } from '@/theme/tokens'

// A fade moves nothing, so it suits reduced motion too.
const FADE = { enter: FadeIn, exit: FadeOut }

export function Toasts() {
  const colors = useColors()
  return (
    <Toaster
      position="bottom-center"
      offset={useSafeAreaInsets().bottom + 84}
      visibleToasts={1}
      animation={FADE}
      duration={2500}
      fullWindowOverlay={false}
      theme={useScheme()}
      icons={{
        success: <Icon name="check-circle" color="green" />,
        error: <Icon name="error" color="red" />,
      }}
      toastOptions={{
        style: {
          ...FLOATING_SHADOW,
          backgroundColor: colors.tint,
          borderRadius: 24,
        },
        titleStyle: {
          color: colors.ink,
          fontFamily: FONTS.semibold,
          fontWeight: 'normal',
        },
      }}
    />
  )
}
