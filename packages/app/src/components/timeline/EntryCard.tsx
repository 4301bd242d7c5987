import { dayOf } from '@fanleaf/shared/calendar/moment'
import type { Entry } from '@fanleaf/shared/entry/schema'
import { readingsOf } from '@fanleaf/shared/reading/metrics'
import { verdictOf } from '@fanleaf/shared/reading/verdict'
import type { RangeOn } from '@fanleaf/shared/target/lookup'
import { View } from 'react-native'
import { PhotoPreview } from '@/components/photo/PhotoPreview'
import { LeafOffsetNote } from '@/components/reading/LeafOffsetNote'
import { ReadingPill } from '@/components/reading/ReadingPill'
import { useEntryWords } from '@/components/timeline/useEntryWords'
import { Card, TouchableCard } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useFormat } from '@/i18n/LocaleContext'
import { useReadingText } from '@/i18n/useReadingText'
import { spoken } from '@/utils/join'

interface Props {
  entry: Entry
  rangeOn: RangeOn
  /** Whose entry it is, where the screen doesn't say. */
  caption?: string
  /** Absent for a diary that is read-only. */
  onPress?: () => void
}

export function EntryCard({ entry, rangeOn, caption, onPress }: Props) {
  const format = useFormat()
  const readingText = useReadingText()
  const { title, details } = useEntryWords(entry)
  const time = format.time(entry.at)
  const readings = readingsOf(entry).map(({ metric, value }) => ({
    metric,
    value,
    verdict: verdictOf(
      metric,
      value,
      rangeOn(metric, dayOf(entry.at)),
      format.units
    ),
  }))

  const content = (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="strong" className="max-w-full grow basis-32">
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {time}
        </Text>
      </View>
      {details.map((line) => (
        <Text key={line} variant="small" tone="secondary">
          {line}
        </Text>
      ))}
      {readings.length > 0 && (
        <View className="flex-row flex-wrap gap-1">
          {readings.map((reading) => (
            <ReadingPill key={reading.metric} {...reading} />
          ))}
        </View>
      )}
      {entry.photoUri ? (
        <PhotoPreview name={entry.photoUri} className="h-[150px]" />
      ) : null}
      <LeafOffsetNote offsetC={entry.leafOffsetC} />
      {entry.note ? (
        <Text variant="small" tone="muted">
          {entry.note}
        </Text>
      ) : null}
      {caption ? (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      ) : null}
    </View>
  )

  return onPress ? (
    <TouchableCard
      label={spoken(
        title,
        time,
        ...details,
        ...readings.map(readingText),
        entry.note,
        caption
      )}
      onPress={onPress}
    >
      {content}
    </TouchableCard>
  ) : (
    <Card>{content}</Card>
  )
}
