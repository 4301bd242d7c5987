import type { Quantity } from '@fanleaf/shared/units/quantities'
import { Text } from '@/components/ui/Text'
import { useFormat } from '@/i18n/LocaleContext'
import { NO_VALUE } from '@/i18n/number-formats'

/** A large value with its small unit. */
export function Figure({
  quantity,
  value,
}: {
  quantity: Quantity
  value: number | undefined
}) {
  const format = useFormat()
  if (value === undefined)
    return (
      <Text variant="figure" tone="muted">
        {NO_VALUE}
      </Text>
    )
  return (
    <Text variant="figure">
      {format.value(quantity, value)}
      <Text variant="caption" tone="muted">
        {format.withUnit(quantity, '')}
      </Text>
    </Text>
  )
}
