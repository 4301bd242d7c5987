import { View } from 'react-native'
import { FigureValue } from '@/components/run/Figures'
import { Group } from '@/components/ui/Rows'
import { Text } from '@/components/ui/Text'
import { NO_VALUE } from '@/i18n/number-formats'
import type { RunFigure } from '@/i18n/useRunFigures'
import { spoken } from '@/utils/join'

interface Props {
  title: string
  hint?: string
  /** A figure that only one side has gets its row too. */
  sides: readonly { id: string; name: string; figures: readonly RunFigure[] }[]
}

export function FigurePairs({ title, hint, sides }: Props) {
  const labels = new Map(
    sides.flatMap(({ figures }) =>
      figures.map(({ key, label }) => [key, label] as const)
    )
  )
  return (
    <Group title={title}>
      {hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
      {[...labels].map(([key, label]) => {
        const cells = sides.map(({ id, name, figures }) => ({
          id,
          name,
          ...figures.find((figure) => figure.key === key),
        }))
        const said = cells.map(({ name, text, detail }) =>
          spoken(`${name}: ${text ?? NO_VALUE}`, detail)
        )
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={spoken(label, ...said)}
          >
            <Text variant="small" tone="secondary">
              {label}
            </Text>
            <View className="flex-row gap-[16px]">
              {cells.map(({ id, text, detail }) => (
                <View key={id} className="flex-1">
                  <FigureValue variant="title" text={text} detail={detail} />
                </View>
              ))}
            </View>
          </View>
        )
      })}
    </Group>
  )
}
