import {
  type ChartContent,
  type ChartPoint,
  hasCurve,
} from '@fanleaf/shared/chart/series'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { ChartNote } from '@/components/chart/ChartNote'
import { Cursor } from '@/components/chart/Cursor'
import { Drawing } from '@/components/chart/Drawing'
import { DrawingBoundary } from '@/components/chart/DrawingBoundary'
import { Legend } from '@/components/chart/Legend'
import { type PointWords, Readout } from '@/components/chart/Readout'
import { Scrubber } from '@/components/chart/Scrubber'
import { Swatch } from '@/components/chart/Swatch'
import {
  type AxisProps,
  PLOT_HEIGHT,
  useGeometry,
} from '@/components/chart/useGeometry'
import { useSelection } from '@/components/chart/useSelection'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n/useTranslation'
import { cx, dotted, spoken } from '@/utils/join'

interface Props<Point extends ChartPoint>
  extends ChartContent<Point>,
    AxisProps {
  /** What a screen reader hears in place of the picture. */
  label: string
  /** Stands above the plot, where a chosen point's words cover it. */
  heading?: ReactNode
  /** Lets points be chosen. Without it, the chart is a picture. */
  describe?: (point: Point) => PointWords
}

/** Curves over dates or day numbers. Memoise what it draws: new arrays redraw it. */
export function Chart<Point extends ChartPoint>(props: Props<Point>) {
  const { t } = useTranslation()
  const instead = (note: ReactNode) => (
    <View className="gap-3">
      {props.heading}
      {note}
    </View>
  )
  if (!hasCurve(props.series))
    return instead(<ChartNote icon="show-chart" text={t('chart.tooFew')} />)
  return (
    <DrawingBoundary
      fallback={instead(
        <ChartNote icon="error-outline" text={t('chart.cannotDraw')} />
      )}
    >
      <Plot {...props} />
    </DrawingBoundary>
  )
}

function Plot<Point extends ChartPoint>(props: Props<Point>) {
  const { t } = useTranslation()
  const { label, heading, describe, series } = props
  const { geometry, measureWidth, measureLine } = useGeometry(props)
  const selection = useSelection(series)
  const { current, isShown, clear } = selection
  const words = current && describe?.(current.point)
  const hasLegend = series.some(({ look }) => look !== 'solid')
  const owner = hasLegend ? current?.owner : undefined

  return (
    <View
      onPointerLeave={({ nativeEvent }) => {
        if (nativeEvent.pointerType === 'mouse') clear()
      }}
    >
      <View className={cx('mb-1 justify-center', words && 'min-h-[44px]')}>
        {heading}
        {isShown && words && (
          <Readout
            {...words}
            swatch={owner && <Swatch series={series} of={owner} />}
            onClose={clear}
          />
        )}
      </View>
      <View
        onLayout={measureWidth}
        style={{ height: geometry?.height ?? props.plotHeight ?? PLOT_HEIGHT }}
      >
        {/* Tells how large the grower has set text. */}
        <Text
          aria-hidden
          variant="caption"
          className="absolute"
          onLayout={measureLine}
        >
          {'\u00a0'}
        </Text>
        {geometry && <Drawing geometry={geometry} />}
        {geometry && isShown && current && (
          <Cursor geometry={geometry} point={current.point} />
        )}
        {words ? (
          <Scrubber
            label={label}
            valueText={spoken(
              words.value,
              words.verdict && t(`terms.verdict.${words.verdict}`),
              dotted(owner?.label, words.detail)
            )}
            curves={geometry?.curves ?? []}
            selection={selection}
            onOpen={words.onOpen}
          />
        ) : (
          <View accessible role="img" aria-label={label} className="flex-1" />
        )}
      </View>
      {hasLegend && (
        <Legend series={series} chosen={isShown ? owner : undefined} />
      )}
    </View>
  )
}
