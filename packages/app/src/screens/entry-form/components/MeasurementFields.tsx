import type { EntryDraft } from '@fanleaf/shared/entry/draft'
import {
  type EntrySurroundings,
  leafOffsetFor,
  measurementsOf,
} from '@fanleaf/shared/entry/read-draft'
import {
  ENTRY_NUMBERS,
  ENTRY_TYPES,
  type EntryNumber,
} from '@fanleaf/shared/entry/types'
import { METRICS, Metric } from '@fanleaf/shared/reading/metrics'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Figure } from '@/components/reading/Figure'
import { LeafOffsetNote } from '@/components/reading/LeafOffsetNote'
import { Card } from '@/components/ui/Card'
import { Disclosure } from '@/components/ui/Disclosure'
import { FieldRow, HALF } from '@/components/ui/Field'
import { NumberField } from '@/components/ui/NumberField'
import { Text } from '@/components/ui/Text'
import type { Form } from '@/hooks/useForm'
import { LiveLights } from '@/screens/entry-form/components/LiveLights'

const isRunoff = (key: EntryNumber) =>
  Metric.literals.some((metric) => METRICS[metric].runoffField === key)

interface Props {
  form: Form<EntryDraft>
  surroundings: EntrySurroundings
}

/** The number fields of the draft's type, and what is computed from them. */
export function MeasurementFields({ form, surroundings }: Props) {
  const { t } = useTranslation()
  const { draft } = form
  const { required, optional, computed } = ENTRY_TYPES[draft.type]
  const keys: EntryNumber[] = [...required, ...optional]
  const runoff = keys.filter(isRunoff)
  const measured = measurementsOf(draft, surroundings)

  const lights = (metric: Metric) => (
    <LiveLights
      metric={metric}
      value={measured[METRICS[metric].field]}
      draft={draft}
      surroundings={surroundings}
    />
  )

  const field = (key: EntryNumber) => {
    const metric = Metric.literals.find(
      (candidate) => METRICS[candidate].field === key
    )
    return (
      <NumberField
        key={key}
        quantity={ENTRY_NUMBERS[key]}
        label={t(`entry.number.${key}`)}
        className={key === 'amountMl' ? 'w-full' : HALF}
        autoFocus={key === required[0] && draft[key] === ''}
        placeholder={
          keys.indexOf(key) < required.length ? undefined : t('common.optional')
        }
        {...form.bind(key)}
      >
        {metric && lights(metric)}
      </NumberField>
    )
  }

  if (keys.length === 0) return null
  return (
    <>
      <FieldRow>{keys.filter((key) => !isRunoff(key)).map(field)}</FieldRow>
      {runoff.length > 0 && (
        <Disclosure
          label={t('entry.addRunoff')}
          isInUse={runoff.some((key) => draft[key] !== '')}
        >
          <FieldRow>{runoff.map(field)}</FieldRow>
        </Disclosure>
      )}
      {computed && (
        <Card
          role="group"
          aria-label={t(`terms.metric.${computed}`)}
          aria-live="polite"
          className="flex-row flex-wrap items-center justify-between gap-2"
        >
          <View className="max-w-full">
            <Text variant="small" tone="muted">
              {t(`terms.metric.${computed}`)}
            </Text>
            <Figure
              quantity={computed}
              value={measured[METRICS[computed].field]}
            />
            {computed === 'vpd' && (
              <LeafOffsetNote offsetC={leafOffsetFor(surroundings)} />
            )}
          </View>
          {lights(computed)}
        </Card>
      )}
    </>
  )
}
