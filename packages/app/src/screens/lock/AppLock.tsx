import { type ReactNode, useEffect } from 'react'
import { View } from 'react-native'
import { OwnerContext } from '@/contexts/OwnerContext'
import { useHiddenPreview } from '@/hooks/useHiddenPreview'
import { useOwnerPresence } from '@/hooks/useOwnerPresence'
import { LockScreen } from '@/screens/lock/LockScreen'
import { cx } from '@/utils/join'

/** Covers the app until its owner unlocks it. What it covers stays as it was. */
export function AppLock({
  isOn,
  children,
}: {
  isOn: boolean
  children: ReactNode
}) {
  const { presence, ask } = useOwnerPresence()
  const isLocked = isOn && presence !== 'shown'
  useHiddenPreview(isOn)

  useEffect(() => {
    if (isOn && presence === 'unknown') void ask()
  }, [isOn, presence, ask])

  return (
    <OwnerContext value={ask}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        className={cx('flex-1', isLocked && 'web:invisible')}
      >
        {children}
      </View>
      {isLocked && <LockScreen onUnlock={ask} />}
    </OwnerContext>
  )
}
