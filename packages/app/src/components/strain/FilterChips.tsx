import {
  CANNABINOIDS,
  type Cannabinoid,
  isBounded,
} from '@fanleaf/shared/strain/potency-range'
import { Genetics } from '@fanleaf/shared/strain/schema'
import type { Filters } from '@fanleaf/shared/strain/search'
import { useState } from 'react'
import { View } from 'react-native'
import { ChoiceSheet } from '@/components/strain/ChoiceSheet'
import { PotencySheet } from '@/components/strain/PotencySheet'
import { Chip } from '@/components/ui/Chip'
import { useStrainText } from '@/i18n/useStrainText'
import { useTranslation } from '@/i18n/useTranslation'

interface Props {
  filters: Filters
  onChange: (filters: Partial<Filters>) => void
}

export function FilterChips({ filters, onChange }: Props) {
  const { t } = useTranslation()
  const text = useStrainText()
  const [sheet, setSheet] = useState<Cannabinoid | 'genetics'>()
  const close = () => setSheet(undefined)
  const { genetics, favoritesOnly } = filters

  return (
    <View className="flex-row flex-wrap gap-2">
      <Chip
        label={t(`strain.genetics.${genetics === 'any' ? 'label' : genetics}`)}
        isOn={genetics !== 'any'}
        onPress={() => setSheet('genetics')}
      />
      {CANNABINOIDS.map((key) => (
        <Chip
          key={key}
          label={text.range(key, filters[key])}
          isOn={isBounded(filters[key])}
          onPress={() => setSheet(key)}
        />
      ))}
      <Chip
        role="checkbox"
        label={t('strain.filter.favorites')}
        isOn={favoritesOnly}
        onPress={() => onChange({ favoritesOnly: !favoritesOnly })}
      />
      {sheet === 'genetics' ? (
        <ChoiceSheet
          label={t('strain.genetics.label')}
          options={['any', ...Genetics.literals]}
          labelOf={(one) =>
            t(one === 'any' ? 'strain.filter.any' : `strain.genetics.${one}`)
          }
          value={genetics}
          onChange={(chosen) => onChange({ genetics: chosen })}
          onClose={close}
        />
      ) : (
        sheet && (
          <PotencySheet
            cannabinoid={sheet}
            range={filters[sheet]}
            onChange={(range) => onChange({ [sheet]: range })}
            onClose={close}
          />
        )
      )}
    </View>
  )
}
