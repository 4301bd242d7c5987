import { dayOf } from '@fanleaf/shared/calendar/moment'
import type { Round } from '@fanleaf/shared/entry/rounds'
import type { Grow } from '@fanleaf/shared/grow/schema'
import { growDayOn, isRunning } from '@fanleaf/shared/plant/history'
import { rangesOf } from '@fanleaf/shared/target/lookup'
import { useState } from 'react'
import { GrowFromRoute } from '@/components/layout/FromRoute'
import { Header } from '@/components/layout/Headers'
import { Loaded } from '@/components/layout/Loaded'
import { Dock, Screen } from '@/components/layout/Screen'
import { EntryCard } from '@/components/timeline/EntryCard'
import { Timeline } from '@/components/timeline/Timeline'
import { Fab } from '@/components/ui/Fab'
import { MenuSheet } from '@/components/ui/Menu'
import { Notice } from '@/components/ui/Notice'
import { useGrowReadings } from '@/hooks/useEntries'
import { useOutline } from '@/hooks/useOutline'
import { useSensorImports } from '@/hooks/useSensorImports'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { SensorWeeks } from '@/screens/readings-log/components/SensorWeeks'
import { openEntry, openNewEntry } from '@/utils/entry-routes'
import { dotted } from '@/utils/join'

export function ReadingsLogScreen() {
  return <GrowFromRoute>{(grow) => <ReadingsLog grow={grow} />}</GrowFromRoute>
}

function ReadingsLog({ grow }: { grow: Grow }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { plants, targets } = useOutline()
  const readings = useGrowReadings(grow.id)
  const { sensors } = useSensorImports(grow.id)
  const hasSensor = sensors.length > 0
  const [choosing, setChoosing] = useState<Round>()
  const canLog = plants.some(
    (plant) => plant.growId === grow.id && isRunning(plant)
  )

  const card = (round: Round) => (
    <EntryCard
      entry={round[0].entry}
      rangeOn={rangesOf(targets, round[0].plant, grow.medium)}
      caption={dotted(
        ...round.map(({ plant, entry }) =>
          t('entry.log.plantDay', {
            name: plant.name,
            day: growDayOn(plant, dayOf(entry.at)),
          })
        )
      )}
      onPress={() =>
        round.length > 1 ? setChoosing(round) : openEntry(round[0].entry)
      }
    />
  )

  return (
    <Screen>
      <Header title={t('entry.log.title')} subtitle={grow.name} />
      <Loaded query={readings}>
        {(rounds) => (
          <Timeline
            items={rounds}
            entryOf={([{ entry }]) => entry}
            headingOf={(day) => ({ title: format.day(day, 'weekday') })}
            renderCard={card}
            header={
              hasSensor ? (
                <SensorWeeks grow={grow} sensors={sensors} />
              ) : undefined
            }
            empty={
              <Notice
                icon="edit-note"
                title={t(hasSensor ? 'sensor.week.noTyped' : 'entry.log.empty')}
                message={t(canLog ? 'entry.log.emptyHint' : 'entry.needsPlant')}
              />
            }
          />
        )}
      </Loaded>
      {canLog && (
        <Dock>
          <Fab
            label={t('entry.new')}
            onPress={() => openNewEntry({ growId: grow.id, type: 'climate' })}
          />
        </Dock>
      )}
      {choosing && (
        <MenuSheet
          title={t('entry.log.whose')}
          items={choosing.map(({ plant, entry }) => ({
            id: entry.id,
            icon: 'eco',
            label: plant.name,
            onPress: () => openEntry(entry),
          }))}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </Screen>
  )
}
