import { type ReactNode, useState } from 'react'
import { Button } from '@/components/ui/Button'

interface Props {
  label: string
  /** Whether a field inside holds a value. */
  isInUse: boolean
  /** Places the button. */
  className?: string
  children: ReactNode
}

/** Keeps rarely used fields behind a button. Once shown, they stay. */
export function Disclosure({
  label,
  isInUse,
  className = 'self-start',
  children,
}: Props) {
  const [isOpen, setOpen] = useState(isInUse)
  if (isInUse && !isOpen) setOpen(true)
  return isOpen ? (
    children
  ) : (
    <Button
      isCompact
      variant="tinted"
      icon="add"
      label={label}
      className={className}
      onPress={() => setOpen(true)}
    />
  )
}
