import { splitFinished } from '@fanleaf/shared/run/finished'
import { router } from 'expo-router'
import { Restore } from '@/components/backup/Restore'
import { AfterFirstFrame } from '@/components/layout/AfterFirstFrame'
import { TabTitle } from '@/components/layout/Headers'
import { Screen, ScreenScroll } from '@/components/layout/Screen'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { useToday } from '@/contexts/TodayContext'
import { useOutline } from '@/hooks/useOutline'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { DueList } from '@/screens/home/components/DueList'
import { FinishedGrows } from '@/screens/home/components/FinishedGrows'
import { GrowCard } from '@/screens/home/components/GrowCard'
import {
  BackupReminder,
  FoundPhotosNotice,
} from '@/screens/home/components/SafetyNotices'

export function HomeScreen() {
  const { t } = useTranslation()
  const { grows, plants } = useOutline()
  const { current, finished } = splitFinished({ grows, plants })
  const today = useFormat().day(useToday(), 'long')

  return (
    <Screen>
      <ScreenScroll>
        <TabTitle title={t('home.title')} subtitle={today} />
        <DueList />
        <AfterFirstFrame>
          <FoundPhotosNotice />
        </AfterFirstFrame>
        <BackupReminder />
        {grows.length === 0 && (
          <Notice
            icon="yard"
            title={t('home.empty.title')}
            message={t('home.empty.message')}
          >
            <Button
              label={t('home.empty.action')}
              onPress={() => router.navigate('/grow/new')}
            />
            <Restore>
              {(pick) => (
                <Button
                  variant="plain"
                  label={t('backup.restore.label')}
                  onPress={pick}
                />
              )}
            </Restore>
          </Notice>
        )}
        {current.map((grow) => (
          <GrowCard key={grow.id} grow={grow} />
        ))}
        <AfterFirstFrame>
          {finished.length > 0 && <FinishedGrows finished={finished} />}
        </AfterFirstFrame>
      </ScreenScroll>
    </Screen>
  )
}
