import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { Text } from '@/components/ui/Text'

/** An error that is announced as it appears. */
export function ErrorText({
  message,
  className,
}: {
  message: string
  className?: string
}) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message)
  }, [message])

  return (
    <Text role="alert" variant="small" tone="red" className={className}>
      {message}
    </Text>
  )
}
