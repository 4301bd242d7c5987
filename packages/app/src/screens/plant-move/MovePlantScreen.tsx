import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { type MoveDraft, readMoveDraft } from '@fanleaf/shared/plant/move-draft'
import { splitFinished } from '@fanleaf/shared/run/finished'
import { router } from 'expo-router'
import { FormScreen } from '@/components/layout/Forms'
import { Header } from '@/components/layout/Headers'
import { Screen, ScreenScroll } from '@/components/layout/Screen'
import { RunningPlantFromRoute } from '@/components/plant/RunningPlantFromRoute'
import { Button } from '@/components/ui/Button'
import { ChoiceField } from '@/components/ui/ChoiceChips'
import { DayField } from '@/components/ui/DateFields'
import { Aside, Notice } from '@/components/ui/Notice'
import { useToday } from '@/contexts/TodayContext'
import { useOutline } from '@/hooks/useOutline'
import { useScreenForm } from '@/hooks/useScreenForm'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { savePlant } from '@/services/plants/save-plant'
import { goBack } from '@/utils/go-back'
import { dotted } from '@/utils/join'
import { notifyDone } from '@/utils/notify'

export function MovePlantScreen() {
  const { grows } = useOutline()
  return (
    <RunningPlantFromRoute>
      {(report) =>
        grows.length > 1 ? <MoveForm {...report} /> : <NowhereToGo />
      }
    </RunningPlantFromRoute>
  )
}

function NowhereToGo() {
  const { t } = useTranslation()
  return (
    <Screen>
      <Header closes title={t('harvest.move.action')} />
      <ScreenScroll>
        <Notice
          icon="yard"
          title={t('harvest.move.none.title')}
          message={t('harvest.move.none.message')}
        >
          <Button
            label={t('grow.new')}
            onPress={() => router.navigate('/grow/new')}
          />
        </Notice>
      </ScreenScroll>
    </Screen>
  )
}

function MoveForm({ plant, grow }: PlantReport) {
  const { t } = useTranslation()
  const format = useFormat()
  const today = useToday()
  const { current, finished } = splitFinished(useOutline())
  const names = new Map(current.map(({ id, name }) => [id, name]))
  // Every run may have had its "Flower tent".
  for (const { grow: past, lastDay } of finished) {
    const since = t('run.finished.on', { date: format.day(lastDay) })
    names.set(past.id, dotted(past.name, since))
  }
  const options = [...names.keys()].filter((id) => id !== grow.id)
  const form = useScreenForm({
    initial: (): MoveDraft => ({
      growId: options.length === 1 ? options[0] : undefined,
      date: today,
    }),
    read: (draft) => readMoveDraft(draft, plant, grow, today),
    trivial: ['growId'],
    save: savePlant,
    onSaved: () => {
      goBack()
      notifyDone(t('harvest.move.saved'))
    },
  })

  return (
    <FormScreen
      form={form}
      title={t('harvest.move.action')}
      subtitle={plant.name}
    >
      <ChoiceField
        label={t('harvest.move.to')}
        options={options}
        labelOf={(id) => names.get(id) ?? id}
        {...form.bind('growId')}
      />
      <DayField label={t('common.date')} {...form.bind('date')} />
      <Aside
        text={t('harvest.move.hint', {
          medium: t(`terms.medium.${grow.medium}`),
        })}
      />
    </FormScreen>
  )
}
