import { Asset } from 'expo-asset'
import { FONT_FILES } from '@/theme/font-files'

// expo-font would add a style rule for each, and the page's styles would be
// worked out again each time.
for (const [family, file] of Object.entries(FONT_FILES)) {
  const source = `url("${Asset.fromModule(file).uri}")`
  const face = new FontFace(family, source, { display: 'block' })
  document.fonts.add(face)
  face.load().catch(() => {})
}

/** A browser holds text back by itself until its font is there. */
export const useAppFonts = () => true
