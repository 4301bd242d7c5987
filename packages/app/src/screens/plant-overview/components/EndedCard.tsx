import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useConfirm } from '@/contexts/ConfirmContext'
import { useCommand } from '@/hooks/useCommand'
import { usePlantWords } from '@/i18n/usePlantWords'
import { useTranslation } from '@/i18n/useTranslation'
import { savePlant } from '@/services/plants/save-plant'
import { notifyDone } from '@/utils/notify'

/** Takes the phase card's place while a plant is ended. */
export function EndedCard({ report }: { report: PlantReport }) {
  const { t } = useTranslation()
  const { plant } = report
  const words = usePlantWords(report)
  const confirm = useConfirm()
  const { mutate } = useCommand(savePlant, {
    onDone: () => notifyDone(t('harvest.end.reverted')),
  })
  const askToResume = () =>
    confirm({
      icon: 'restore',
      title: t('harvest.end.revertTitle', { name: plant.name }),
      message: t('harvest.end.revertMessage'),
      confirmLabel: t('harvest.end.revertConfirm'),
      onConfirm: () => mutate({ ...plant, ended: undefined }),
    })

  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="max-w-full grow basis-32">
          <Text variant="figure">{words.day}</Text>
          <Text variant="small" tone="muted">
            {words.phase}
          </Text>
        </View>
        <Button
          isCompact
          variant="outlined"
          label={t('harvest.end.revert')}
          onPress={askToResume}
        />
      </View>
      <Text variant="small" tone="muted">
        {words.harvest}
      </Text>
      {plant.ended?.note ? (
        <Text tone="secondary">{plant.ended.note}</Text>
      ) : null}
    </Card>
  )
}
