import { plantTypeOf } from '@fanleaf/shared/strain/draft'
import type { Strain } from '@fanleaf/shared/strain/schema'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { NO_VALUE } from '@/i18n/number-formats'
import { useStrainText } from '@/i18n/useStrainText'
import { useTranslation } from '@/i18n/useTranslation'
import { dotted } from '@/utils/join'

export function StrainFacts({ strain }: { strain: Strain }) {
  const { t } = useTranslation()
  const text = useStrainText()
  const { origin, irradiated, floweringDays: count } = strain
  const facts = [
    [
      t('strain.genetics.label'),
      dotted(
        t(`strain.genetics.${strain.genetics}`),
        strain.autoflower && t('terms.plantType.autoflower')
      ),
    ],
    [
      t(`strain.time.${plantTypeOf(strain)}`),
      count && t('strain.time.days', { count }),
    ],
    [t('strain.origin'), origin && text.origin(origin)],
    [t('strain.producer'), strain.producer],
    [
      t('strain.irradiation.label'),
      irradiated !== undefined &&
        t(`strain.irradiation.${irradiated ? 'yes' : 'no'}`),
    ],
  ] as const

  return (
    <Card className="gap-3">
      {facts.map(([label, value]) => (
        <View
          key={label}
          accessible
          className="flex-row flex-wrap items-baseline justify-between gap-x-4"
        >
          <Text tone="muted" className="max-w-full">
            {label}
          </Text>
          <Text variant="strong" className="max-w-full">
            {value || NO_VALUE}
          </Text>
        </View>
      ))}
    </Card>
  )
}
