import { ScrollView, View } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'
import { Footer } from '@/components/layout/Screen'
import { ZoomButtons } from '@/components/photo/ZoomButtons'
import type { Zoom } from '@/components/photo/zoom'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'

interface Props {
  note: string | undefined
  index: number
  count: number
  zoom: SharedValue<Zoom>
  onStep: (by: number) => void
}

export function ViewerFooter({ note, index, count, zoom, onStep }: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <Footer>
      {note ? (
        <ScrollView tabIndex={0} className="max-h-[96px] grow-0">
          <Text variant="small" tone="on-night">
            {note}
          </Text>
        </ScrollView>
      ) : null}
      <View className="flex-row flex-wrap items-center justify-between gap-[8px]">
        <View className="flex-row items-center gap-[12px]">
          <IconButton
            icon="chevron-left"
            label={t('photo.previous')}
            disabled={index === 0}
            onPress={() => onStep(-1)}
          />
          <Text variant="label" tone="on-night">
            {t('photo.position', {
              place: format.number(index + 1),
              total: format.number(count),
            })}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('photo.next')}
            disabled={index === count - 1}
            onPress={() => onStep(1)}
          />
        </View>
        <ZoomButtons zooms={[zoom]} />
      </View>
    </Footer>
  )
}
