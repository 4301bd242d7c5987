import { View, type ViewProps } from 'react-native'
import { Chip } from '@/components/ui/Chip'
import { Field, type FieldProps, useFieldNote } from '@/components/ui/Field'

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
  described,
}: Props<Option> & { described?: ViewProps }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      {...described}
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
  props: Props<Option> & Omit<FieldProps, 'className'>
) {
  const { noteId, described } = useFieldNote(props)
  return (
    <Field
      ref={props.ref}
      noteId={noteId}
      label={props.label}
      error={props.error}
      hint={props.hint}
    >
      <ChoiceChips {...props} described={described} />
    </Field>
  )
}
