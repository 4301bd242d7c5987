import { CANNABINOIDS } from '@fanleaf/shared/strain/potency-range'
import type { Strain } from '@fanleaf/shared/strain/schema'
import { memo } from 'react'
import { View } from 'react-native'
import { COLUMN } from '@/components/layout/Screen'
import { FavoriteButton } from '@/components/strain/FavoriteButton'
import { TouchableCard } from '@/components/ui/Card'
import { Pill } from '@/components/ui/Pill'
import { Text } from '@/components/ui/Text'
import type { Favorites } from '@/hooks/useFavorites'
import { useFormat } from '@/i18n/LocaleContext'
import { useStrainText } from '@/i18n/useStrainText'
import { useTranslation } from '@/i18n/useTranslation'
import { cx, dotted, spoken } from '@/utils/join'

interface Props {
  strain: Strain
  /** The other name that the search found it by. */
  alias: string | undefined
  isOwn: boolean
  ownRating: number | undefined
  favorites: Favorites
  onPress: (strain: Strain) => void
}

export const StrainCard = memo(function StrainCard({
  strain,
  alias,
  isOwn,
  ownRating,
  favorites,
  onPress,
}: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const text = useStrainText()
  const genetics = t(`strain.genetics.${strain.genetics}`)
  const [thc = '', cbd = ''] = CANNABINOIDS.map(
    (key) => `${t(`strain.${key}`)} ${text.potency(strain[key], isOwn)}`
  )
  const rating = ownRating ?? strain.rating
  const details = [
    alias && t('strain.alsoCalled', { names: alias }),
    isOwn && t('strain.own.mark'),
    strain.producer,
    strain.autoflower && t('terms.plantType.autoflower'),
    rating !== undefined &&
      t(`strain.rating.${ownRating === undefined ? 'about' : 'yours'}`, {
        value: format.number(rating),
      }),
  ]

  return (
    <View className={cx(COLUMN, 'pb-3')}>
      <View>
        <TouchableCard
          label={spoken(strain.name, genetics, thc, cbd, ...details)}
          className="gap-2"
          onPress={() => onPress(strain)}
        >
          <View className="pr-[36px]">
            <Text variant="title">{strain.name}</Text>
            {details.some(Boolean) && (
              <Text variant="small" tone="muted">
                {dotted(...details)}
              </Text>
            )}
          </View>
          <View className="flex-row flex-wrap gap-1">
            <Pill look="accent" text={genetics} />
            <Pill text={thc} />
            <Pill text={cbd} />
          </View>
        </TouchableCard>
        {/* Beside the card, since a screen reader can't reach into a button. */}
        <View className="absolute top-[6px] right-[6px]">
          <FavoriteButton isBare strain={strain} favorites={favorites} />
        </View>
      </View>
    </View>
  )
})
