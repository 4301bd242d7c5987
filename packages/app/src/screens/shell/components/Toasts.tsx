import { useWindowDimensions } from 'react-native'
import { FadeIn, FadeOut } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Toaster } from 'sonner-native'
import { Announcer } from '@/components/ui/access/Announcer'
import { Icon } from '@/components/ui/Icon'
import { useColors, useScheme } from '@/theme/ThemeContext'
import { FLOATING_SHADOW, FONTS } from '@/theme/tokens'
import { OFFERS } from '@/utils/notify'

// A fade moves nothing, so it suits reduced motion too.
const FADE = { enter: FadeIn, exit: FadeOut }

const HEADER_BUTTON_SPACE = 64
const OFFER_WIDTH = { min: 240, max: 360 }

export function Toasts() {
  return (
    <>
      <Notices />
      <Offers />
      <Announcer />
    </>
  )
}

/** An offer stays for a while, so it lies over the title, where nothing is tapped. */
function Offers() {
  const screenWidth = useWindowDimensions().width
  const width = Math.min(
    Math.max(screenWidth - 2 * HEADER_BUTTON_SPACE, OFFER_WIDTH.min),
    OFFER_WIDTH.max
  )
  const left = Math.max(HEADER_BUTTON_SPACE, (screenWidth - width) / 2)
  return (
    <Toaster
      id={OFFERS}
      position="top-center"
      offset={useSafeAreaInsets().top + 7}
      visibleToasts={1}
      fullWindowOverlay={false}
      animation={FADE}
      positionerStyle={{ left, width }}
    />
  )
}

function Notices() {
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
