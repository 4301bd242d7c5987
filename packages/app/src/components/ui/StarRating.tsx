import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Touchable } from '@/components/ui/Touchable'
import { useTranslation } from '@/i18n/useTranslation'

interface Props {
  label: string
  value: number | undefined
  onChange: (stars: number | undefined) => void
}

/** One to five stars. Choosing the same again takes the rating away. */
export function StarRating({ label, value = 0, onChange }: Props) {
  const { t } = useTranslation()
  return (
    <View role="radiogroup" aria-label={label} className="flex-row">
      {[1, 2, 3, 4, 5].map((stars) => (
        <Touchable
          key={stars}
          role="radio"
          label={t('run.stars', { value: stars })}
          aria-checked={stars === value}
          className="items-center justify-center"
          onPress={() => onChange(stars === value ? undefined : stars)}
        >
          <Icon
            name={stars <= value ? 'star' : 'star-border'}
            size={32}
            color={stars <= value ? 'amber-mark' : 'outline'}
          />
        </Touchable>
      ))}
    </View>
  )
}
