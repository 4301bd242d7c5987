import { View } from 'react-native'
import { Chip } from '@/components/ui/Chip'
import { Field } from '@/components/ui/Field'

interface Props<Option> {
  label: string
  options: readonly Option[]
  value: Option | undefined
  onChange: (option: Option) => void
  labelOf: (option: Option) => string
}

/** One choice among a few. The label is spoken, not shown. */
export function ChoiceChips<Option extends string | number>({
  label,
  options,
  value,
  onChange,
  labelOf,
}: Props<Option>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2"
    >
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={labelOf(option)}
          isOn={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  )
}

/** The same under a visible label, for forms. */
export function ChoiceField<Option extends string | number>(
  props: Props<Option> & { error?: string; hint?: string }
) {
  return (
    <Field label={props.label} error={props.error} hint={props.hint}>
      <ChoiceChips {...props} />
    </Field>
  )
}
