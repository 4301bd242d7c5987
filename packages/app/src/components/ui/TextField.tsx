import { type ReactNode, useRef, useState } from 'react'
import { Platform, TextInput, type TextInputProps, View } from 'react-native'
import type { Typable } from '@/components/ui/access/fields-props'
import {
  Field,
  type FieldProps,
  fieldBox,
  useFieldNote,
} from '@/components/ui/Field'
import { useEchoedText } from '@/components/ui/useEchoedText'
import { useColors } from '@/theme/ThemeContext'
import { cx } from '@/utils/join'

export interface TextFieldProps
  extends FieldProps,
    Omit<TextInputProps, 'onChange' | 'value' | 'className'> {
  value: string
  onChange: (text: string) => void
  /** Inside the outline, after the text. */
  trailing?: ReactNode
  /** Next to the outline, or under it where there is no room. */
  beside?: ReactNode
  /** Under the outline, while there is no error. */
  children?: ReactNode
}

export function TextField({
  label,
  error,
  hint,
  className,
  value,
  onChange,
  trailing,
  beside,
  children,
  ref,
  ...input
}: TextFieldProps) {
  const colors = useColors()
  const typable = useRef<Typable>(null)
  const text = useEchoedText(value, onChange)
  const [isFocused, setFocused] = useState(false)
  const { noteId, described } = useFieldNote({ error, hint })
  return (
    <Field
      ref={ref}
      input={typable}
      noteId={noteId}
      label={label}
      error={error}
      hint={hint}
      className={className}
    >
      <View className="flex-row flex-wrap items-center gap-x-3">
        <View
          className={cx(fieldBox(error, isFocused), 'max-w-full grow basis-24')}
        >
          <TextInput
            ref={typable}
            aria-label={label}
            {...described}
            // In a browser Enter saves, and a refused value keeps the focus.
            blurOnSubmit={Platform.OS === 'web' ? false : undefined}
            autoComplete="off"
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            textAlignVertical={input.multiline ? 'top' : 'center'}
            {...text}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            className={cx(
              'min-w-0 flex-1 pl-[16px] font-regular text-[1rem] text-ink web:outline-none',
              input.multiline ? 'min-h-20 py-[16px]' : 'min-h-[54px]',
              trailing ? 'pr-1' : 'pr-[16px]'
            )}
            {...input}
          />
          {trailing}
        </View>
        {beside}
      </View>
      {!error && children}
    </Field>
  )
}
