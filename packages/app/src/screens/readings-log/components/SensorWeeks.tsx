import type { Grow } from '@fanleaf/shared/grow/schema'
import type { Sensor } from '@fanleaf/shared/sensor/draft'
import { weeksOf } from '@fanleaf/shared/sensor/weeks'
import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { Loaded } from '@/components/layout/Loaded'
import { COLUMN } from '@/components/layout/Screen'
import { Button } from '@/components/ui/Button'
import { ChoiceChips } from '@/components/ui/ChoiceChips'
import { Text } from '@/components/ui/Text'
import { useSensorLogs } from '@/hooks/useSensorLogs'
import { useTranslation } from '@/i18n/useTranslation'
import { LightsOnButton } from '@/screens/readings-log/components/LightsOnButton'
import { WeekCard } from '@/screens/readings-log/components/WeekCard'
import { cx } from '@/utils/join'

const MORE_WEEKS = 4

interface Props {
  grow: Grow
  sensors: readonly Sensor[]
}

/** One sensor's log, week by week. It starts with the newest alone. */
export function SensorWeeks({ grow, sensors }: Props) {
  const { t } = useTranslation()
  const logs = useSensorLogs(grow.id)
  const [chosen, choose] = useState<string>()
  const [shown, setShown] = useState(1)
  const sensor =
    sensors.find(({ name }) => name === chosen) ??
    sensors.find(({ isElsewhere }) => !isElsewhere) ??
    sensors[0]
  const hours = logs.data?.find((log) => log.sensor === sensor?.name)?.hours
  const weeks = useMemo(() => weeksOf(hours ?? []), [hours])
  if (!sensor || !hours) return <Loaded query={logs}>{() => null}</Loaded>

  return (
    <View className={cx(COLUMN, 'gap-3 py-2')}>
      {sensors.length > 1 ? (
        <ChoiceChips
          label={t('sensor.sensor')}
          options={sensors.map(({ name }) => name)}
          labelOf={String}
          value={sensor.name}
          onChange={choose}
        />
      ) : (
        <Text role="heading" aria-level={2} variant="strong">
          {t('sensor.named', { name: sensor.name })}
        </Text>
      )}
      {weeks.slice(0, shown).map((week) => (
        <WeekCard
          key={week.from}
          week={week}
          grow={grow}
          isJudged={!sensor.isElsewhere}
        />
      ))}
      <View className="flex-row flex-wrap gap-2">
        {shown < weeks.length && (
          <Button
            isCompact
            variant="tinted"
            icon="expand-more"
            label={t('sensor.week.earlier')}
            onPress={() => setShown(shown + MORE_WEEKS)}
          />
        )}
        {grow.photoperiod !== 'natural' && <LightsOnButton grow={grow} />}
      </View>
    </View>
  )
}
