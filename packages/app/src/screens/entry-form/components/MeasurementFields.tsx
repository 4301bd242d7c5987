import { leafOffsetFor, measurementsOf } from '@fanleaf/shared/entry/read-draft'
import { ENTRY_TYPES, type EntryNumber } from '@fanleaf/shared/entry/types'
import { METRICS, Metric } from '@fanleaf/shared/reading/metrics'
import { View } from 'react-native'
import { Figure } from '@/components/reading/Figure'
import { LeafOffsetNote } from '@/components/reading/LeafOffsetNote'
import { LIVE_REGION } from '@/components/ui/access/live-region'
import { Card } from '@/components/ui/Card'
import { Disclosure } from '@/components/ui/Disclosure'
import { FieldRow } from '@/components/ui/Field'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n/useTranslation'
import type { FieldsProps } from '@/screens/entry-form/components/fields-props'
import { LiveHumidityWindows } from '@/screens/entry-form/components/LiveHumidityWindows'
import { LiveLights } from '@/screens/entry-form/components/LiveLights'
import { MeasurementField } from '@/screens/entry-form/components/MeasurementField'

const RUNOFF: EntryNumber[] = Metric.literals.flatMap(
  (metric) => METRICS[metric].runoffField ?? []
)

function Fields({ names, ...props }: FieldsProps & { names: EntryNumber[] }) {
  return (
    <FieldRow>
      {names.map((name) => (
        <MeasurementField key={name} name={name} {...props} />
      ))}
    </FieldRow>
  )
}

/** What the draft's type measures, and what is computed from that. */
export function MeasurementFields(props: FieldsProps) {
  const { t } = useTranslation()
  const { surroundings } = props
  const { draft } = props.form
  const { required, optional, computed } = ENTRY_TYPES[draft.type]
  const names = [...required, ...optional].filter(
    (name) => name !== 'amountMl' && !RUNOFF.includes(name)
  )
  const value =
    computed && measurementsOf(draft, surroundings)[METRICS[computed].field]

  if (names.length === 0) return null
  return (
    <>
      <Fields names={names} {...props} />
      {computed && (
        <Card
          role="group"
          aria-label={t(`terms.metric.${computed}`)}
          {...LIVE_REGION}
          className="flex-row flex-wrap items-center justify-between gap-2"
        >
          <View className="max-w-full">
            <Text variant="small" tone="muted">
              {t(`terms.metric.${computed}`)}
            </Text>
            <Figure quantity={computed} value={value} />
            {computed === 'vpd' && (
              <LeafOffsetNote offsetC={leafOffsetFor(surroundings)} />
            )}
          </View>
          <LiveLights
            metric={computed}
            value={value}
            draft={draft}
            surroundings={surroundings}
          />
        </Card>
      )}
      <LiveHumidityWindows draft={draft} surroundings={surroundings} />
    </>
  )
}

/** A button at the end of a row of fields, until it opens into a row of its own. */
export function RunoffFields(props: FieldsProps) {
  const { t } = useTranslation()
  return (
    <Disclosure
      label={t('entry.addRunoff')}
      isInUse={RUNOFF.some((name) => props.form.draft[name] !== '')}
      className="mb-1.5 self-end"
    >
      <View className="w-full">
        <Fields names={RUNOFF} {...props} />
      </View>
    </Disclosure>
  )
}
