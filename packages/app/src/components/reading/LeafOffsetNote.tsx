import { Text } from '@/components/ui/Text'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'

/** Marks a VPD that was computed for a leaf warmer or cooler than the air. */
export function LeafOffsetNote({ offsetC }: { offsetC: number | undefined }) {
  const { t } = useTranslation()
  const format = useFormat()
  if (!offsetC) return null
  const offset = `${offsetC > 0 ? '+' : '−'}${format.measure('leafOffset', Math.abs(offsetC))}`
  return (
    <Text variant="caption" tone="muted">
      {t('terms.leafOffset', { offset })}
    </Text>
  )
}
