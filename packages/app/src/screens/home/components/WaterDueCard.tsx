import {
  hasOneAmount,
  lastWateringsOf,
  poursOf,
} from '@fanleaf/shared/entry/repeat'
import type { DueWatering } from '@fanleaf/shared/entry/watering-due'
import type { Plant } from '@fanleaf/shared/plant/schema'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { IconCircle } from '@/components/ui/IconCircle'
import { Text } from '@/components/ui/Text'
import { useOutline } from '@/hooks/useOutline'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { openRepeat } from '@/utils/entry-routes'
import { dotted, spoken } from '@/utils/join'

const namesOf = (plants: readonly Plant[]) => ({
  names: spoken(...plants.map(({ name }) => name)),
})

/** A grow's thirsty plants, with one button for each mix that they last got. */
export function WaterDueCard({ grow, plants, daysLate }: DueWatering) {
  const { t } = useTranslation()
  const format = useFormat()
  const pours = poursOf(lastWateringsOf(useOutline(), plants))
  const groups = pours.map((pour) =>
    plants.filter(({ id }) => pour.some(({ plantId }) => plantId === id))
  )
  const unwatered = plants.filter((plant) => !groups.flat().includes(plant))
  const common = pours.find((pour) => pour.length === plants.length)
  const amount = common && hasOneAmount(common) ? common[0].amountMl : undefined
  const open = (group: readonly Plant[]) => () =>
    openRepeat(
      grow.id,
      group.map(({ id }) => id)
    )

  return (
    <View className="gap-2 rounded-card bg-green-soft p-[16px]">
      <View className="flex-row items-center gap-[12px]">
        <IconCircle icon="water-drop" ground="card" />
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="strong">
            {t('logging.due.title', { count: plants.length })}
          </Text>
          <Text variant="small" tone="secondary">
            {dotted(
              grow.name,
              daysLate > 0 && t('logging.due.since', { count: daysLate }),
              amount !== undefined &&
                t('logging.due.lastAmount', {
                  amount: format.measure('amount', amount),
                })
            )}
          </Text>
        </View>
      </View>
      {groups.map((group) => (
        <Button
          key={group[0]?.id}
          isCompact
          icon="replay"
          label={
            common && group.length > 1
              ? t(`logging.due.repeat${group.length === 2 ? 'Both' : 'All'}`, {
                  count: group.length,
                })
              : t('logging.due.repeatFor', namesOf(group))
          }
          onPress={open(group)}
        />
      ))}
      {unwatered.length > 0 && (
        <Button
          isCompact
          icon="water-drop"
          label={t('logging.due.waterFirst', namesOf(unwatered))}
          onPress={open(unwatered)}
        />
      )}
    </View>
  )
}
