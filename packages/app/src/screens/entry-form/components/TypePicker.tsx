import { EntryType } from '@fanleaf/shared/entry/schema'
import { ENTRY_TYPES } from '@fanleaf/shared/entry/types'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useIsNarrow } from '@/components/ui/useIsNarrow'
import { useTranslation } from '@/i18n/useTranslation'
import { cx } from '@/utils/join'

export function TypePicker({
  value,
  onChange,
  isNew,
}: {
  /** Only a new entry can become a photo. */
  isNew: boolean

  value: EntryType
  onChange: (type: EntryType) => void
}) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  return (
    <View
      role="radiogroup"
      aria-label={t('entry.type')}
      className="flex-row flex-wrap gap-2"
    >
      {EntryType.literals
        .filter((type) => isNew || type !== 'photo')
        .map((type) => {
          const tone = type === value ? 'on-fill' : 'ink'
          const label = t(`terms.entryType.${type}`)
          return (
            <Touchable
              key={type}
              role="radio"
              label={label}
              aria-checked={type === value}
              className={cx(
                'grow items-center justify-center rounded-[20px] border px-2',
                isNarrow ? 'py-1' : 'flex-row gap-1.5 py-2',
                type === value ? 'border-fill bg-fill' : 'border-line bg-card'
              )}
              style={{ minWidth: '30%' }}
              onPress={() => onChange(type)}
            >
              <Icon name={ENTRY_TYPES[type].icon} color={tone} />
              <Text variant="label" tone={tone}>
                {label}
              </Text>
            </Touchable>
          )
        })}
    </View>
  )
}
