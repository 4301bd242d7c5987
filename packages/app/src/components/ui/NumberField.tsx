import type { NumberInput } from '@fanleaf/shared/units/number-input'
import {
  QUANTITIES,
  type Quantity,
  toShown,
} from '@fanleaf/shared/units/quantities'
import { Text } from '@/components/ui/Text'
import { TextField, type TextFieldProps } from '@/components/ui/TextField'
import { Touchable } from '@/components/ui/Touchable'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'

interface Props extends Omit<TextFieldProps, 'value' | 'trailing'> {
  quantity: Quantity
  value: NumberInput
}

export function NumberField({ quantity, value, ...props }: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const { min, whole } = QUANTITIES[quantity]
  const text =
    typeof value === 'string'
      ? value
      : format.editable(quantity, toShown(quantity, value, format.units))
  // An iPhone's number pad has no minus key.
  const isSigned = toShown(quantity, min, format.units) < 0

  return (
    <TextField
      value={text}
      inputMode={whole ? 'numeric' : 'decimal'}
      autoCorrect={false}
      trailing={
        <>
          <Text
            variant="small"
            tone="muted"
            className={isSigned ? undefined : 'pr-[14px]'}
          >
            {format.unit(quantity)}
          </Text>
          {isSigned && (
            <Touchable
              label={t('common.switchSign')}
              tabIndex={-1}
              className="items-center justify-center"
              onPress={() =>
                props.onChange(
                  text.startsWith('-') ? text.slice(1) : `-${text.trim()}`
                )
              }
            >
              <Text variant="title" tone="accent">
                ±
              </Text>
            </Touchable>
          )}
        </>
      }
      {...props}
    />
  )
}
