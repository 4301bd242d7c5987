import type { ReactNode, Ref } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Appear } from '@/components/ui/Appear'
import type { Scroller } from '@/components/ui/access/fields-props'
import { IconButton } from '@/components/ui/IconButton'
import { KeyboardInset } from '@/components/ui/keyboard/Keyboard'
import { Overlay } from '@/components/ui/overlay/Overlay'
import { Scrim } from '@/components/ui/overlay/Scrim'
import { PinnedTitle } from '@/components/ui/PinnedTitle'
import { useTranslation } from '@/i18n/useTranslation'

export interface SheetProps {
  title: string
  onClose: () => void
  /** Stays in view while the content scrolls. */
  footer?: ReactNode
  scroller?: Ref<Scroller>
  children: ReactNode
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  footer,
  scroller,
  children,
}: SheetProps) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardInset>
        <View
          className="flex-1 justify-end md:justify-center md:pb-[24px]"
          style={{ paddingTop: insets.top + 24 }}
        >
          <Scrim onPress={onClose} />
          <Appear rise={48} className="w-full max-w-column shrink self-center">
            <View
              className="shrink rounded-t-sheet bg-page md:overflow-hidden md:rounded-b-sheet"
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="flex-row items-center gap-3 p-[16px] pl-[20px]">
                <PinnedTitle title={title} />
                <IconButton
                  icon="close"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
              <ScrollView
                ref={scroller}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-4 px-[16px] pb-[16px]"
              >
                {children}
              </ScrollView>
              {footer && <View className="px-[16px] pb-[16px]">{footer}</View>}
            </View>
          </Appear>
        </View>
      </KeyboardInset>
    </Overlay>
  )
}
