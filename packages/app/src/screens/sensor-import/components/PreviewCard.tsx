import type { PreviewSensor } from '@fanleaf/shared/sensor/preview'
import { LeafOffsetNote } from '@/components/reading/LeafOffsetNote'
import { Card } from '@/components/ui/Card'
import { LabelledValue } from '@/components/ui/LabelledValue'
import { Text } from '@/components/ui/Text'
import { useFormat } from '@/i18n/LocaleContext'
import { useMeansText } from '@/i18n/useMeansText'
import { useMomentText } from '@/i18n/useMomentText'
import { useTranslation } from '@/i18n/useTranslation'
import { PreviewChart } from '@/screens/sensor-import/components/PreviewChart'

interface Props {
  readings: PreviewSensor
  leafOffsetC: number
}

/** What the file holds of one sensor. */
export function PreviewCard({ readings, leafOffsetC }: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const meansText = useMeansText()
  const when = useMomentText()
  const { name, unit, unitFrom, total } = readings

  return (
    <Card className="gap-2">
      <Text role="heading" aria-level={2} variant="title">
        {name}
      </Text>
      <LabelledValue
        label={t('sensor.preview.from')}
        value={when(total.first)}
      />
      <LabelledValue label={t('sensor.preview.to')} value={when(total.last)} />
      <LabelledValue
        label={t('sensor.preview.rows')}
        value={format.number(total.rows)}
      />
      {unit && unitFrom && (
        <LabelledValue
          label={t('sensor.preview.unit')}
          value={t(`sensor.preview.unitFrom.${unitFrom}`, {
            unit: t(`sensor.answer.${unit}`),
          })}
        />
      )}
      <LabelledValue label={t('sensor.week.all')} value={meansText(total)} />
      <LeafOffsetNote offsetC={total.vpd && leafOffsetC} />
      {readings.hours.length > 1 && <PreviewChart readings={readings} />}
    </Card>
  )
}
