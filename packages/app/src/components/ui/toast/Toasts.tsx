import { useWindowDimensions } from 'react-native'
import {
  FadeIn,
  FadeOut,
  ReducedMotionConfig,
  ReduceMotion,
  useReducedMotion as useReducedMotionAtLaunch,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Toaster } from 'sonner-native'
import { Announcer } from '@/components/ui/access/Announcer'
import { Icon } from '@/components/ui/Icon'
import { useMotionSetting } from '@/theme/MotionContext'
import { useColors, useScheme } from '@/theme/ThemeContext'
import { FLOATING_SHADOW, FONTS } from '@/theme/tokens'

// A fade moves nothing, so it suits reduced motion too.
const FADE = { enter: FadeIn, exit: FadeOut }

const HEADER_BUTTON_SPACE = 64
const MAX_WIDTH = 480

/** Toasts lie over the title, where nothing is tapped and no keyboard reaches. */
export function Toasts() {
  const colors = useColors()
  const screenWidth = useWindowDimensions().width
  const width = Math.min(screenWidth - 2 * HEADER_BUTTON_SPACE, MAX_WIDTH)
  const left = (screenWidth - width) / 2
  const wasReduced = useReducedMotionAtLaunch()
  const isNewlyReduced = useMotionSetting() && !wasReduced
  return (
    <>
      {isNewlyReduced && <ReducedMotionConfig mode={ReduceMotion.Always} />}
      <Toaster
        position="top-center"
        offset={useSafeAreaInsets().top + 7}
        positionerStyle={{ left, width }}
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
            borderColor: colors.outline,
            borderWidth: 1,
            borderRadius: 28,
            marginHorizontal: 0,
            minHeight: 54,
            paddingVertical: 6,
          },
          toastContentStyle: { alignItems: 'center', gap: 8 },
          titleStyle: {
            color: colors.ink,
            fontFamily: FONTS.semibold,
            fontWeight: 'normal',
          },
        }}
      />
      <Announcer />
    </>
  )
}
