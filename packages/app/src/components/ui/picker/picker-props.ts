import type { FieldProps } from '@/components/ui/Field'

export interface PickerProps extends FieldProps {
  mode: 'date' | 'datetime' | 'time'
  /** In the device's zone. */
  value: Date | undefined
  /** The value in words. */
  text: string | undefined
  /** Undefined once cleared, or while a typed date is incomplete. */
  onChange: (value: Date | undefined) => void
  isOptional?: boolean
  allowsFuture?: boolean
}
