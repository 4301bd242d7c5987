import { ChoiceField } from '@/components/ui/ChoiceChips'
import { useTranslation } from '@/i18n/useTranslation'

interface Props {
  isElsewhere: boolean
  onChange: (isElsewhere: boolean) => void
}

export function PlaceField({ isElsewhere, onChange }: Props) {
  const { t } = useTranslation()
  const place = isElsewhere ? 'elsewhere' : 'plants'
  return (
    <ChoiceField
      label={t('sensor.place.label')}
      hint={t(`sensor.place.${place}Hint`)}
      options={['plants', 'elsewhere'] as const}
      labelOf={(option) => t(`sensor.place.${option}`)}
      value={place}
      onChange={(option) => onChange(option === 'elsewhere')}
    />
  )
}
