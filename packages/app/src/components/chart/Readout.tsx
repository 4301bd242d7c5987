import { LIGHT_OF, type Verdict } from '@fanleaf/shared/reading/verdict'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Pill } from '@/components/ui/Pill'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useTranslation } from '@/i18n/useTranslation'
import { spoken } from '@/utils/join'

export interface PointWords {
  /** "25.0 °C" */
  value: string
  verdict?: Verdict
  /** "8 May · 08:10 · Day 69" */
  detail: string
  /** Opens the entry behind the point. */
  onOpen?: () => void
}

interface Props extends PointWords {
  /** Stands for the curve's name, which may be too long for the room here. */
  swatch: ReactNode
  onClose: () => void
}

const ROW = 'shrink flex-row items-center gap-1'

/** Says what the chosen point is. It grows upwards, so the plot never moves under a finger. */
export function Readout({
  value,
  verdict,
  detail,
  swatch,
  onOpen,
  onClose,
}: Props) {
  const { t } = useTranslation()
  const status = verdict && t(`terms.verdict.${verdict}`)
  const words = (
    <View className="shrink">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="strong" className="max-w-full">
          {value}
        </Text>
        {verdict && status && <Pill look={LIGHT_OF[verdict]} text={status} />}
      </View>
      <View className="flex-row items-center gap-[6px]">
        {swatch}
        <Text variant="caption" tone="secondary" className="shrink">
          {detail}
        </Text>
      </View>
    </View>
  )
  return (
    <View className="absolute inset-x-[-8px] bottom-0 min-h-full flex-row items-center justify-between rounded-[20px] bg-tint py-[3px] pl-[12px]">
      {onOpen ? (
        <Touchable
          label={spoken(t('chart.openEntry'), value, status, detail)}
          className={ROW}
          onPress={onOpen}
        >
          {words}
          <Icon name="chevron-right" size={24} />
        </Touchable>
      ) : (
        <View className={ROW}>{words}</View>
      )}
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  )
}
