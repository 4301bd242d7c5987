import { dosesOf, type Entry } from '@fanleaf/shared/entry/schema'
import { METRICS, Metric } from '@fanleaf/shared/reading/metrics'
import { useFormat } from '@/i18n/LocaleContext'
import { useReadingText } from '@/i18n/useReadingText'
import { useTranslation } from '@/i18n/useTranslation'
import { dotted } from '@/utils/join'

/** An entry's summary: a title, and lines for what the title leaves out. */
export function useEntryWords(entry: Entry) {
  const { t } = useTranslation()
  const format = useFormat()
  const readingText = useReadingText()
  const [headline, ...rest] = [
    ...dosesOf(entry).map(
      (dose) =>
        `${dose.product}, ${format.measure('dosage', dose.dosageMlPerL)}`
    ),
    entry.amountMl !== undefined && format.measure('amount', entry.amountMl),
    entry.lightHours !== undefined && format.measure('hours', entry.lightHours),
    entry.ppfd !== undefined && format.measure('ppfd', entry.ppfd),
  ].filter(Boolean)
  const runoff = dotted(
    ...Metric.literals.map((metric) => {
      const { runoffField } = METRICS[metric]
      const value = runoffField && entry[runoffField]
      return value !== undefined && readingText({ metric, value })
    })
  )
  const kind = entry.careKind
    ? t(`terms.careKind.${entry.careKind}`)
    : t(`terms.entryType.${entry.type}`)

  return {
    title: dotted(kind, headline),
    details: [
      dotted(...rest),
      runoff && t('entry.runoffLine', { values: runoff }),
    ].filter(Boolean),
  }
}
