import type { Metric } from '@fanleaf/shared/reading/metrics'
import type { Verdict } from '@fanleaf/shared/reading/verdict'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { spoken } from '@/utils/join'

/** A reading in full: "VPD 1.58 kPa, Too high". */
export function useReadingText() {
  const { t } = useTranslation()
  const format = useFormat()
  return ({
    metric,
    value,
    verdict,
  }: {
    metric: Metric
    value: number
    verdict?: Verdict
  }) =>
    spoken(
      `${t(`terms.metric.${metric}`)} ${format.measure(metric, value)}`,
      verdict && t(`terms.verdict.${verdict}`)
    )
}
