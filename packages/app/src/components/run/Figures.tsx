import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { NO_VALUE } from '@/i18n/number-formats'
import type { RunFigure } from '@/i18n/useRunFigures'

interface Props {
  figures: readonly RunFigure[]
}

export function FigureCards({ figures }: Props) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {figures.map(({ key, label, text, detail }) => (
        <Card
          key={key}
          role="group"
          aria-label={label}
          className="min-w-[40%] max-w-full grow basis-32 gap-1"
        >
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <FigureValue variant="figure" text={text} detail={detail} />
        </Card>
      ))}
    </View>
  )
}

export function FigureRows({ figures }: Props) {
  return figures.map(({ key, label, text, detail }) => (
    <View
      key={key}
      role="group"
      aria-label={label}
      className="flex-row flex-wrap items-center gap-x-3"
    >
      <View className="max-w-full grow basis-24">
        <Text tone="secondary">{label}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text
        variant="strong"
        tone={text ? 'ink' : 'muted'}
        className="max-w-full"
      >
        {text ?? NO_VALUE}
      </Text>
    </View>
  ))
}

export function FigureValue({
  variant,
  text,
  detail,
}: Pick<Props['figures'][number], 'text' | 'detail'> & {
  variant: 'figure' | 'title'
}) {
  return (
    <>
      <Text variant={variant} tone={text ? 'ink' : 'muted'}>
        {text ?? NO_VALUE}
      </Text>
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </>
  )
}
