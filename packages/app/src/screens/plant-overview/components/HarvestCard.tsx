import { RECORD_DATES } from '@fanleaf/shared/harvest/record'
import type { Plant } from '@fanleaf/shared/plant/schema'
import { router } from 'expo-router'
import { FigureRows } from '@/components/run/Figures'
import { IconButton } from '@/components/ui/IconButton'
import { Fact, Group, Row } from '@/components/ui/Rows'
import { Text } from '@/components/ui/Text'
import { useFormat } from '@/i18n/LocaleContext'
import { useRunFigures } from '@/i18n/useRunFigures'
import { useTranslation } from '@/i18n/useTranslation'

export function HarvestCard({ plant }: { plant: Plant }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { stars } = useRunFigures()
  const { harvest: record, harvestedAt } = plant
  const edit = () => router.navigate(`/harvest/${plant.id}`)

  if (!record) {
    return (
      <Group>
        <Row
          icon="scale"
          label={t('harvest.add')}
          detail={t('harvest.teaser')}
          onPress={edit}
        />
      </Group>
    )
  }

  const weight = (grams?: number) =>
    grams === undefined ? undefined : format.measure('weight', grams)
  const figures = [
    { key: 'wetG', text: weight(record.wetG) },
    { key: 'dryG', text: weight(record.dryG) },
    ...RECORD_DATES.flatMap((key) =>
      record[key] ? { key, text: format.day(record[key]) } : []
    ),
    { key: 'rating', text: stars(record.rating) },
  ] as const

  return (
    <Group>
      <Fact
        icon="scale"
        label={t('harvest.record')}
        detail={harvestedAt ? undefined : t('harvest.kept')}
        trailing={
          <IconButton icon="edit" label={t('harvest.edit')} onPress={edit} />
        }
      />
      <FigureRows
        figures={figures.map((figure) => ({
          ...figure,
          label: t(`harvest.${figure.key}`),
        }))}
      />
      {record.note ? <Text tone="secondary">{record.note}</Text> : null}
    </Group>
  )
}
