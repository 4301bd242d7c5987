import { CANNABINOIDS } from '@fanleaf/shared/strain/potency-range'
import type { Strain } from '@fanleaf/shared/strain/schema'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Pill } from '@/components/ui/Pill'
import { Text } from '@/components/ui/Text'
import { useFormat } from '@/i18n/LocaleContext'
import { NO_VALUE } from '@/i18n/number-formats'
import { useStrainText } from '@/i18n/useStrainText'
import { useTranslation } from '@/i18n/useTranslation'

interface Props {
  strain: Strain
  isOwn: boolean
  ownRating: number | undefined
}

export function StrainFigures({ strain, isOwn, ownRating }: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const text = useStrainText()
  const rating = ownRating ?? strain.rating
  const figures = [
    ...CANNABINOIDS.map((key) => ({
      label: t(`strain.${key}`),
      value: text.potency(strain[key], isOwn),
    })),
    {
      label: t(
        `strain.rating.${isOwn || ownRating !== undefined ? 'own' : 'estimate'}`
      ),
      value: rating === undefined ? NO_VALUE : `${format.number(rating)}/5`,
    },
  ]

  return (
    <Card className="gap-4">
      <View className="flex-row flex-wrap gap-x-4 gap-y-3">
        {figures.map(({ label, value }) => (
          <View key={label} accessible className="max-w-full grow">
            <Text variant="small" tone="muted">
              {label}
            </Text>
            <Text variant="figure">{value}</Text>
          </View>
        ))}
      </View>
      <View className="gap-2 border-line border-t pt-3">
        <Text variant="small" tone="muted">
          {t('strain.effects')}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          {strain.effects.length === 0 && <Text>{NO_VALUE}</Text>}
          {strain.effects.map((effect) => (
            <Pill
              key={effect}
              look="accent"
              text={t(`strain.effect.${effect}`)}
            />
          ))}
        </View>
      </View>
    </Card>
  )
}
