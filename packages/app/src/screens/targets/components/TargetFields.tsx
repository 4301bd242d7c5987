import { ENDS, endKey, type TargetsDraft } from '@fanleaf/shared/target/draft'
import type { TargetRange } from '@fanleaf/shared/target/schema'
import { FieldRow, HALF } from '@/components/ui/Field'
import { NumberField } from '@/components/ui/NumberField'
import type { Form } from '@/hooks/useForm'
import { useTranslation } from '@/i18n/useTranslation'

export function TargetFields({
  form,
  target,
}: {
  form: Form<TargetsDraft>
  target: TargetRange
}) {
  const { t } = useTranslation()
  const metric = t(`terms.metric.${target.metric}`)
  const name =
    target.medium === 'any'
      ? metric
      : `${metric} (${t(`terms.medium.${target.medium}`)})`
  return (
    <FieldRow>
      {ENDS.map((end) => (
        <NumberField
          key={end}
          quantity={target.metric}
          label={t(`settings.targets.${end}`, { name })}
          className={HALF}
          {...form.bind(endKey(target, end))}
        />
      ))}
    </FieldRow>
  )
}
