import { withoutLastMove } from '@fanleaf/shared/plant/move-draft'
import type { Plant } from '@fanleaf/shared/plant/schema'
import { Button } from '@/components/ui/Button'
import { Fact, Group } from '@/components/ui/Rows'
import { useConfirm } from '@/contexts/ConfirmContext'
import { useCommand } from '@/hooks/useCommand'
import { useOutline } from '@/hooks/useOutline'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { savePlant } from '@/services/plants/save-plant'
import { dotted } from '@/utils/join'
import { notifyDone } from '@/utils/notify'

export function MovesCard({ plant }: { plant: Plant }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { grows } = useOutline()
  const confirm = useConfirm()
  const { mutate } = useCommand(savePlant, {
    onDone: () => notifyDone(t('harvest.move.undone')),
  })
  const stays = (plant.moves ?? []).map((move, number) => ({
    ...move,
    number,
    name:
      grows.find(({ id }) => id === move.fromGrowId)?.name ?? move.fromGrowName,
  }))
  const last = stays.at(-1)
  const unmoved = withoutLastMove(plant, grows)
  if (!last) return null

  return (
    <Group title={t('harvest.move.history')}>
      {stays.map(({ number, name, fromMedium, date }) => (
        <Fact
          key={number}
          icon="swap-horiz"
          label={name}
          detail={dotted(
            t(`terms.medium.${fromMedium}`),
            t('harvest.move.until', { date: format.day(date) })
          )}
        />
      ))}
      {unmoved && (
        <Button
          isCompact
          variant="tinted"
          icon="undo"
          label={t('harvest.move.undo')}
          className="self-start"
          onPress={() =>
            confirm({
              icon: 'undo',
              title: t('harvest.move.undoTitle', { name: last.name }),
              message: t('harvest.move.undoMessage'),
              confirmLabel: t('harvest.move.undoConfirm'),
              onConfirm: () => mutate(unmoved),
            })
          }
        />
      )}
    </Group>
  )
}
