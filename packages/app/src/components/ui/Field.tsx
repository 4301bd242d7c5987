import {
  type ComponentRef,
  type ReactNode,
  type Ref,
  type RefObject,
  useId,
  useImperativeHandle,
  useRef,
} from 'react'
import { View } from 'react-native'
import { useReveal } from '@/components/ui/access/Fields'
import type { Typable } from '@/components/ui/access/fields-props'
import { ErrorText } from '@/components/ui/ErrorText'
import { Text } from '@/components/ui/Text'
import type { FormInput } from '@/hooks/useForm'
import { cx } from '@/utils/join'

export interface FieldProps {
  label: string
  error?: string
  hint?: string
  className?: string
  ref?: Ref<FormInput>
}

interface Props extends FieldProps {
  noteId?: string
  /** Of a field that is typed in. */
  input?: RefObject<Typable | null>
  children: ReactNode
}

/** The outline that text and date fields share. */
export const fieldBox = (error: string | undefined, isFocused = false) =>
  cx(
    'min-h-[56px] flex-row items-center rounded-field border bg-tint',
    error ? 'border-red' : isFocused ? 'border-ink' : 'border-outline',
    isFocused && 'web:outline web:outline-1 web:outline-ink'
  )

/** Ties a control to its error or hint. Give `noteId` to its Field. */
export function useFieldNote({ error, hint }: Omit<FieldProps, 'label'>) {
  const noteId = useId()
  const note = error ?? hint
  return {
    noteId,
    described: {
      'aria-invalid': error !== undefined,
      'aria-describedby': note ? noteId : undefined,
      accessibilityHint: note,
    },
  }
}

/** A control between its label and its error or hint. */
export function Field({
  label,
  error,
  hint,
  className,
  noteId,
  input,
  ref,
  children,
}: Props) {
  const box = useRef<ComponentRef<typeof View>>(null)
  const reveal = useReveal()
  useImperativeHandle(ref, () => ({
    focus: () => box.current && reveal(box.current, input?.current),
  }))
  return (
    <View
      ref={box}
      className={cx('max-w-full gap-1.5 web:scroll-my-2', className)}
    >
      <Text variant="small" tone="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <View id={noteId}>
          <ErrorText message={error} />
        </View>
      ) : hint ? (
        <Text id={noteId} variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}

/** Give each field in it `HALF`: two stand side by side where they fit. */
export function FieldRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>
}

export const HALF = 'grow basis-32'
