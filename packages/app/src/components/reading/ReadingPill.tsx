import type { Metric } from '@fanleaf/shared/reading/metrics'
import { LIGHT_OF, type Verdict } from '@fanleaf/shared/reading/verdict'
import { Pill } from '@/components/ui/Pill'
import { useFormat } from '@/i18n/LocaleContext'
import { useReadingText } from '@/i18n/useReadingText'
import { useTranslation } from '@/i18n/useTranslation'

/** A value with its traffic light: "pH 6.2". */
export function ReadingPill(reading: {
  metric: Metric
  value: number
  verdict: Verdict
}) {
  const { t } = useTranslation()
  const format = useFormat()
  const { metric, value, verdict } = reading
  return (
    <Pill
      look={LIGHT_OF[verdict]}
      text={t(`terms.brief.${metric}`, {
        value: format.value(metric, value),
        unit: format.unit(metric),
      })}
      spokenLabel={useReadingText()(reading)}
    />
  )
}
