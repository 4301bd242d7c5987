import { View } from 'react-native'
import { Appear } from '@/components/ui/Appear'

/** Dims the screen. Tapping it is a shortcut for the overlay's own close button. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <Appear className="absolute inset-0">
      <View
        className="flex-1 bg-scrim"
        onStartShouldSetResponder={() => true}
        onResponderRelease={onPress}
      />
    </Appear>
  )
}
