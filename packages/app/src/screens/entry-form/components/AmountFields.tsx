import { recipientsOf } from '@fanleaf/shared/entry/read-draft'
import { recentValuesOf } from '@fanleaf/shared/entry/recents'
import { isRequired } from '@fanleaf/shared/entry/types'
import { View } from 'react-native'
import { FieldRow, HALF } from '@/components/ui/Field'
import { NumberField } from '@/components/ui/NumberField'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import type { FieldsProps } from '@/screens/entry-form/components/fields-props'
import { Suggestion } from '@/screens/entry-form/components/Suggestion'

const RECENT_AMOUNTS = 2

/** One amount for all plants, or one each where a repeat found them different. */
export function AmountFields({ form, surroundings, recent }: FieldsProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const { type, amountMl, amountByPlant } = form.draft
  const isNeeded = isRequired(type, 'amountMl')
  const placeholder = isNeeded ? undefined : t('common.optional')

  if (amountByPlant)
    return (
      <FieldRow>
        {recipientsOf(form.draft, surroundings.plants).map(({ id, name }) => (
          <NumberField
            key={id}
            quantity="amount"
            label={t('logging.amountFor', { name })}
            className={HALF}
            placeholder={placeholder}
            value={amountByPlant[id] ?? ''}
            onChange={(text) =>
              form.patch({ amountByPlant: { ...amountByPlant, [id]: text } })
            }
            {...form.field(`amountMl.${id}`)}
          />
        ))}
      </FieldRow>
    )

  const amounts = recentValuesOf(recent, 'amountMl').slice(0, RECENT_AMOUNTS)
  return (
    <NumberField
      quantity="amount"
      label={t('entry.number.amountMl')}
      autoFocus={isNeeded && amountMl === ''}
      placeholder={placeholder}
      {...form.bind('amountMl')}
      beside={
        amounts.length > 0 && (
          <View className="max-w-full flex-row flex-wrap gap-x-1.5">
            {amounts.map((amount) => (
              <Suggestion
                key={amount}
                text={format.value('amount', amount)}
                label={t('logging.use', {
                  value: format.measure('amount', amount),
                })}
                onPress={() => form.patch({ amountMl: amount })}
              />
            ))}
          </View>
        )
      }
    />
  )
}
