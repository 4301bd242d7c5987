import { useWindowDimensions } from 'react-native'

/** True on the smallest phones, and on others with an enlarged display. */
export const useIsNarrow = () => useWindowDimensions().width < 360
