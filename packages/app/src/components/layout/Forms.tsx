import { usePreventRemove } from 'expo-router'
import { type ReactNode, useRef } from 'react'
import { View } from 'react-native'
import { Header, type HeaderProps } from '@/components/layout/Headers'
import { COLUMN, Footer, Screen } from '@/components/layout/Screen'
import { Fields } from '@/components/ui/access/Fields'
import type { Scroller } from '@/components/ui/access/fields-props'
import { Button } from '@/components/ui/Button'
import { ErrorText } from '@/components/ui/ErrorText'
import {
  AboveKeyboard,
  KeyboardKeys,
  KeyboardScroll,
} from '@/components/ui/keyboard/Keyboard'
import { Sheet, type SheetProps } from '@/components/ui/Sheet'
import { FormReleaseContext } from '@/contexts/FormReleaseContext'
import { useDiscardQuestion } from '@/hooks/useDiscardQuestion'
import type { Submission } from '@/hooks/useForm'
import { useTranslation } from '@/i18n/useTranslation'
import { cx } from '@/utils/join'

interface Props {
  form: Submission
  children: ReactNode
}

function SaveBar({ form, label }: Pick<Props, 'form'> & { label?: string }) {
  const { t } = useTranslation()
  return (
    <View className="gap-2">
      {form.failure ? (
        <ErrorText message={form.failure} className="text-center" />
      ) : null}
      <View className="flex-row items-center gap-2">
        <KeyboardKeys />
        <Button
          label={label ?? t('common.save')}
          aria-busy={form.isSaving}
          className="flex-1"
          onPress={form.submit}
        />
      </View>
    </View>
  )
}

interface ScreenProps extends Props, HeaderProps {
  form: Submission & { release?: () => void }
  /** In place of "Save". */
  submitLabel?: string
}

export function FormScreen({
  form,
  submitLabel,
  children,
  ...header
}: ScreenProps) {
  const scroller = useRef<Scroller>(null)
  return (
    <Screen>
      <FormReleaseContext value={form.release}>
        <Header closes {...header} />
      </FormReleaseContext>
      <KeyboardScroll ref={scroller}>
        <View className={cx(COLUMN, 'gap-4 pt-1 pb-6')}>
          <Fields scroller={scroller} onSubmit={form.submit}>
            {children}
          </Fields>
        </View>
      </KeyboardScroll>
      <AboveKeyboard>
        <View className="bg-page">
          <Footer>
            <SaveBar form={form} label={submitLabel} />
          </Footer>
        </View>
      </AboveKeyboard>
    </Screen>
  )
}

export function FormSheet({
  form,
  onClose,
  children,
  ...sheet
}: Props & SheetProps) {
  const scroller = useRef<Scroller>(null)
  const askToDiscard = useDiscardQuestion()
  // A browser's Back and reload reach past the sheet, to the screen under it.
  usePreventRemove(form.isDirty, () => askToDiscard(onClose))
  return (
    <Sheet
      {...sheet}
      scroller={scroller}
      footer={<SaveBar form={form} />}
      onClose={() => (form.isDirty ? askToDiscard(onClose) : onClose())}
    >
      <Fields scroller={scroller} onSubmit={form.submit}>
        {children}
      </Fields>
    </Sheet>
  )
}
