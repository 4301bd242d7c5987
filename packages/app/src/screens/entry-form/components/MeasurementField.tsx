import { measurementsOf } from '@fanleaf/shared/entry/read-draft'
import { recentValuesOf } from '@fanleaf/shared/entry/recents'
import {
  ENTRY_NUMBERS,
  ENTRY_TYPES,
  type EntryNumber,
  isRequired,
} from '@fanleaf/shared/entry/types'
import { METRICS, Metric } from '@fanleaf/shared/reading/metrics'
import { View } from 'react-native'
import { HALF } from '@/components/ui/Field'
import { NumberField } from '@/components/ui/NumberField'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import type { FieldsProps } from '@/screens/entry-form/components/fields-props'
import { LiveLights } from '@/screens/entry-form/components/LiveLights'
import { Suggestion } from '@/screens/entry-form/components/Suggestion'
import { cx } from '@/utils/join'

/** A measured number, over its traffic light and, while empty, its last value. */
export function MeasurementField({
  name,
  form,
  surroundings,
  recent,
}: FieldsProps & { name: EntryNumber }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { draft } = form
  const quantity = ENTRY_NUMBERS[name]
  const label = t(`entry.number.${name}`)
  const isNeeded = isRequired(draft.type, name)
  const isEmpty = draft[name] === ''
  const metric = Metric.literals.find((each) => METRICS[each].field === name)
  const [last] = recentValuesOf(recent, name)
  const hasLast = last !== undefined

  return (
    <NumberField
      quantity={quantity}
      label={label}
      // Wider where the placeholder or a long unit needs room.
      className={isNeeded && name !== 'ppfd' ? HALF : 'grow basis-38'}
      autoFocus={isEmpty && name === ENTRY_TYPES[draft.type].required[0]}
      placeholder={isNeeded ? undefined : t('common.optional')}
      {...form.bind(name)}
    >
      {(metric || hasLast) && (
        <View
          className={cx(
            'flex-row flex-wrap content-center items-center justify-between gap-x-1',
            // The row keeps its height, so that nothing jumps under a finger.
            hasLast && '-my-1 min-h-[44px]'
          )}
        >
          {metric && (
            <LiveLights
              metric={metric}
              value={measurementsOf(draft, surroundings)[name]}
              draft={draft}
              surroundings={surroundings}
            />
          )}
          {hasLast && isEmpty && (
            <Suggestion
              text={format.value(quantity, last)}
              label={t('logging.useLast', {
                field: label,
                value: format.measure(quantity, last),
              })}
              onPress={() => form.patch({ [name]: last })}
            />
          )}
        </View>
      )}
    </NumberField>
  )
}
