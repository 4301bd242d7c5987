import { useRef } from 'react'
import { ScrollView, View } from 'react-native'
import { Appear } from '@/components/ui/Appear'
import { Button } from '@/components/ui/Button'
import type { IconName } from '@/components/ui/Icon'
import { IconCircle } from '@/components/ui/IconCircle'
import { Overlay } from '@/components/ui/overlay/Overlay'
import { Scrim } from '@/components/ui/overlay/Scrim'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n/useTranslation'

export interface Question {
  icon: IconName
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  onConfirm: () => void
}

export function ConfirmDialog({
  onClose,
  ...question
}: Question & { onClose: () => void }) {
  const { t } = useTranslation()
  // The second of two quick taps can land before the dialog is gone.
  const confirmed = useRef<Question['onConfirm']>(undefined)
  const confirm = () => {
    if (confirmed.current === question.onConfirm) return
    confirmed.current = question.onConfirm
    onClose()
    question.onConfirm()
  }

  return (
    <Overlay label={question.title} onClose={onClose}>
      <View className="flex-1 items-center justify-center px-[20px] py-[56px]">
        <Scrim onPress={onClose} />
        <Appear rise={16} className="w-full max-w-sm shrink">
          <ScrollView
            className="rounded-dialog bg-card"
            contentContainerClassName="gap-2 p-[24px]"
          >
            {/* The focus starts here, so that a second Enter confirms nothing. */}
            <View
              tabIndex={-1}
              className="items-center gap-3 pb-3 web:outline-none"
            >
              <IconCircle
                isLarge
                icon={question.icon}
                ground={question.isDestructive ? 'danger' : 'tint'}
              />
              <Text
                role="heading"
                variant="title"
                className="max-w-full text-center"
              >
                {question.title}
              </Text>
              <Text tone="secondary" className="max-w-full text-center">
                {question.message}
              </Text>
            </View>
            <Button
              label={question.confirmLabel}
              variant={question.isDestructive ? 'danger' : 'filled'}
              onPress={confirm}
            />
            <Button
              variant="plain"
              label={question.cancelLabel ?? t('common.cancel')}
              onPress={onClose}
            />
          </ScrollView>
        </Appear>
      </View>
    </Overlay>
  )
}
