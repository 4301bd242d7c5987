import { useFonts } from 'expo-font'
import { FONT_FILES } from '@/theme/font-files'

/** True once loading is over. A font that fails never keeps the diary shut. */
export function useAppFonts() {
  const [loaded, error] = useFonts(FONT_FILES)
  return loaded || error !== null
}
