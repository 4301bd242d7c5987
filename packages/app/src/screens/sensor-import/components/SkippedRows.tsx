import type { Skipped } from '@fanleaf/shared/sensor/preview'
import { View } from 'react-native'
import { Group } from '@/components/ui/Rows'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n/useTranslation'

export function SkippedRows({ skipped }: { skipped: readonly Skipped[] }) {
  const { t } = useTranslation()
  if (skipped.length === 0) return null
  return (
    <Group title={t('sensor.skipped.title')}>
      {skipped.map(({ reason, count, examples }) => (
        <View key={reason} className="gap-1">
          <Text variant="label">
            {t(`sensor.skipped.${reason}`, { count })}
          </Text>
          <Text variant="caption" tone="muted">
            {examples
              .map(({ line, text }) => t('sensor.line', { line, text }))
              .join('\n')}
          </Text>
        </View>
      ))}
    </Group>
  )
}
