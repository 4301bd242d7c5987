import { useTranslation } from '@/i18n/useTranslation'
import { spoken } from '@/utils/join'

const WORDS = [
  ['grows', 'terms.grows'],
  ['plants', 'terms.plants'],
  ['entries', 'terms.entries'],
  ['photos', 'terms.photos'],
  ['imports', 'backup.count.sensorImports'],
] as const

type Counts = Partial<Record<(typeof WORDS)[number][0], number>>

/** "3 plants, 214 entries", leaving out what there is none of. */
export function useContentsText() {
  const { t } = useTranslation()
  return (counts: Counts) =>
    spoken(
      ...WORDS.map(([kind, key]) => {
        const count = counts[kind] ?? 0
        return count > 0 && t(key, { count })
      })
    )
}
