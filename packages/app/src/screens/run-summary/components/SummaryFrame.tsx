import { isRunning } from '@fanleaf/shared/plant/history'
import type { Plant } from '@fanleaf/shared/plant/schema'
import { Metric } from '@fanleaf/shared/reading/metrics'
import type { Run } from '@fanleaf/shared/run/run'
import { summaryOf } from '@fanleaf/shared/run/summary'
import { SENSOR_METRICS } from '@fanleaf/shared/sensor/summary'
import { type ReactNode, useMemo } from 'react'
import { Header, type HeaderProps } from '@/components/layout/Headers'
import { Loaded } from '@/components/layout/Loaded'
import { Screen, ScreenScroll } from '@/components/layout/Screen'
import { FigureRows } from '@/components/run/Figures'
import { Aside, Notice } from '@/components/ui/Notice'
import { Group } from '@/components/ui/Rows'
import { useRuns } from '@/hooks/useRuns'
import { useFormat } from '@/i18n/LocaleContext'
import { useRunFigures } from '@/i18n/useRunFigures'
import { useTranslation } from '@/i18n/useTranslation'
import { OuterPhotos } from '@/screens/run-summary/components/OuterPhotos'
import { ShareGroup } from '@/screens/run-summary/components/ShareGroup'

interface Props extends Omit<HeaderProps, 'title'> {
  plants: readonly Plant[]
  /** The outcome, which a plant and a grow tell differently. */
  children: ReactNode
}

export function SummaryFrame({ plants, children, ...header }: Props) {
  const { t } = useTranslation()
  const query = useRuns(plants)
  return (
    <Screen>
      <Header title={t('run.summary')} {...header} />
      {plants.length === 0 ? (
        <Notice
          icon="insights"
          title={t('grow.empty.title')}
          message={t('run.empty')}
        />
      ) : (
        <Loaded query={query} rowHeight={160}>
          {(runs) => (
            <ScreenScroll isReadOnly>
              {plants.some(isRunning) && <Aside text={t('run.soFar')} />}
              {children}
              <Course runs={runs} />
            </ScreenScroll>
          )}
        </Loaded>
      )}
    </Screen>
  )
}

function Course({ runs }: { runs: readonly Run[] }) {
  const { t } = useTranslation()
  const { units } = useFormat()
  const figures = useRunFigures()
  const summary = useMemo(() => summaryOf(runs, units), [runs, units])
  return (
    <>
      <Group title={t('run.phases')}>
        <FigureRows figures={figures.daysOf(runs.map(({ plant }) => plant))} />
      </Group>
      <OuterPhotos photos={summary.photos} />
      <Group title={t('run.supplies')}>
        <FigureRows figures={figures.suppliesOf(summary)} />
      </Group>
      <ShareGroup
        title={t('run.shares')}
        hint={t('run.sharesHint')}
        metrics={Metric.literals}
        shares={summary.entryShares}
      />
      {[...summary.sensorShares].map(([sensor, shares]) => (
        <ShareGroup
          key={sensor}
          title={t('run.sensorShares')}
          hint={t('run.sensorHint', { sensor })}
          metrics={SENSOR_METRICS}
          shares={shares}
        />
      ))}
    </>
  )
}
