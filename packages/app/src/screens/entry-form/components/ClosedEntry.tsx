import { dayOf } from '@fanleaf/shared/calendar/moment'
import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import type { Entry } from '@fanleaf/shared/entry/schema'
import { growDayOn } from '@fanleaf/shared/plant/history'
import { Header } from '@/components/layout/Headers'
import { Screen, ScreenScroll } from '@/components/layout/Screen'
import { EntryCard } from '@/components/timeline/EntryCard'
import { Aside } from '@/components/ui/Notice'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { dotted } from '@/utils/join'

/** An entry of a plant whose run is over: shown, not edited. */
export function ClosedEntry({
  report,
  entry,
}: {
  report: PlantReport
  entry: Entry
}) {
  const { t } = useTranslation()
  const day = dayOf(entry.at)
  const date = useFormat().day(day, 'weekday')
  return (
    <Screen>
      <Header
        closes
        title={report.plant.name}
        subtitle={dotted(
          t('plant.day', { day: growDayOn(report.plant, day) }),
          date
        )}
      />
      <ScreenScroll>
        <EntryCard entry={entry} rangeOn={report.rangeOn} />
        <Aside icon="lock" text={t('entry.readOnly')} />
      </ScreenScroll>
    </Screen>
  )
}
