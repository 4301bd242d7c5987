import { momentAt } from '@fanleaf/shared/calendar/moment'
import { useImperativeHandle, useRef, useState } from 'react'
import { Field, fieldBox, useFieldNote } from '@/components/ui/Field'
import type { PickerProps } from '@/components/ui/picker/picker-props'
import type { FormInput } from '@/hooks/useForm'
import { cx } from '@/utils/join'

/** Each input's text is a slice of `2026-03-01T08:10`. */
const INPUTS = {
  date: { type: 'date', from: 0, to: 10 },
  datetime: { type: 'datetime-local', from: 0, to: 16 },
  time: { type: 'time', from: 11, to: 16 },
}
const FILLER = '2000-01-01T12:00'

export function PickerField({
  mode,
  value,
  onChange,
  allowsFuture,
  label,
  error,
  hint,
  className,
  ref,
}: PickerProps) {
  const { noteId, described } = useFieldNote({ error, hint })
  const [typed, setTyped] = useState('')
  const { type, from, to } = INPUTS[mode]
  const textOf = (date: Date) => momentAt(date).slice(from, to)
  const field = useRef<FormInput>(null)
  const input = useRef<HTMLInputElement>(null)
  useImperativeHandle(ref, () => ({
    focus: () => field.current?.focus(),
    isHalfTyped: () =>
      !value && Boolean(typed || input.current?.validity.badInput),
  }))

  return (
    <Field
      ref={field}
      noteId={noteId}
      label={label}
      error={error}
      hint={hint}
      className={className}
    >
      <input
        ref={input}
        type={type}
        aria-label={label}
        aria-invalid={described['aria-invalid']}
        aria-describedby={described['aria-describedby']}
        value={value ? textOf(value) : typed}
        max={allowsFuture || mode === 'time' ? undefined : textOf(new Date())}
        onChange={({ target }) => {
          const date = new Date(
            FILLER.slice(0, from) + target.value + FILLER.slice(to)
          )
          // A year arrives digit by digit: 0002, 0020, 0202, 2026.
          const isWhole =
            target.value.length === to - from && date.getFullYear() >= 1970
          setTyped(isWhole ? '' : target.value)
          onChange(isWhole ? date : undefined)
        }}
        className={cx(
          fieldBox(error),
          'w-full min-w-0 px-[16px] font-regular text-ink',
          // The input has one line, which large text must fit.
          mode === 'datetime'
            ? 'text-[length:min(1rem,6.2vw)]'
            : 'text-[length:min(1rem,8.5vw)]'
        )}
      />
    </Field>
  )
}
