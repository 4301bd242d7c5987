import { dayOf } from '@fanleaf/shared/calendar/moment'
import type { EntryDraft } from '@fanleaf/shared/entry/draft'
import {
  type EntrySurroundings,
  recipientsOf,
} from '@fanleaf/shared/entry/read-draft'
import type { Metric } from '@fanleaf/shared/reading/metrics'
import { LIGHT_OF, verdictOf } from '@fanleaf/shared/reading/verdict'
import { rangesOf } from '@fanleaf/shared/target/lookup'
import type { Range } from '@fanleaf/shared/target/schema'
import { View } from 'react-native'
import { Pill } from '@/components/ui/Pill'
import { Text } from '@/components/ui/Text'
import { useToday } from '@/contexts/TodayContext'
import { useOutline } from '@/hooks/useOutline'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { dotted, spoken } from '@/utils/join'

interface Props {
  metric: Metric
  value: number | undefined
  draft: EntryDraft
  surroundings: EntrySurroundings
}

/** The traffic light of a value being typed: one for each target among the chosen plants. */
export function LiveLights({
  metric,
  value,
  draft,
  surroundings: { grow, plants, units },
}: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const { targets } = useOutline()
  const today = useToday()

  const groups = new Map<string, { range: Range; names: string[] }>()
  for (const plant of recipientsOf(draft, plants)) {
    const range = rangesOf(
      targets,
      plant,
      grow.medium
    )(metric, draft.at ? dayOf(draft.at) : today)
    const text = format.range(metric, range)
    groups.set(text, {
      range,
      names: [...(groups.get(text)?.names ?? []), plant.name],
    })
  }

  return (
    <View className="max-w-full gap-1">
      {[...groups].map(([text, { range, names }]) => {
        const verdict =
          value === undefined
            ? undefined
            : verdictOf(metric, value, range, units)
        return (
          <View key={text} className="items-start">
            <Pill
              look={verdict && LIGHT_OF[verdict]}
              text={
                verdict
                  ? dotted(t(`terms.verdict.${verdict}`), text)
                  : t('terms.target', { range: text })
              }
            />
            {groups.size > 1 && (
              <Text variant="caption" tone="muted">
                {spoken(...names)}
              </Text>
            )}
          </View>
        )
      })}
    </View>
  )
}
