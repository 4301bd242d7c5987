import { dayOf } from '@fanleaf/shared/calendar/moment'
import { dateTicks, dayTicks } from '@fanleaf/shared/chart/axes'
import { geometryOf } from '@fanleaf/shared/chart/geometry'
import { momentAtX } from '@fanleaf/shared/chart/position'
import type { ChartContent, Span } from '@fanleaf/shared/chart/series'
import { type Quantity, scaleOf } from '@fanleaf/shared/units/quantities'
import { daysInYear } from 'date-fns/constants'
import { useMemo, useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'
import { useFormat } from '@/i18n/LocaleContext'

export const PLOT_HEIGHT = 148

export interface AxisProps {
  quantity: Quantity
  /** Makes `x` a day's number, such as the grow day, instead of a date. */
  dayLabel?: (day: number) => string
  plotHeight?: number
}

/** A chart's geometry, once its width is known. */
export function useGeometry({
  series,
  span,
  band,
  markers,
  quantity,
  dayLabel,
  plotHeight = PLOT_HEIGHT,
}: ChartContent & AxisProps) {
  const format = useFormat()
  const [width, setWidth] = useState(0)
  const [lineHeight, setLineHeight] = useState(16)

  const geometry = useMemo(() => {
    if (width === 0) return undefined
    function tickLabel(x: number, { from, to }: Span) {
      if (dayLabel) return dayLabel(x)
      if (!Number.isInteger(x)) return format.time(momentAtX(x))
      const day = dayOf(momentAtX(x))
      return to - from < daysInYear ? format.yearless(day) : format.day(day)
    }
    return geometryOf(
      { series, span, band, markers },
      {
        width,
        lineHeight,
        plotHeight: Math.max(plotHeight, 6 * lineHeight),
        unit: scaleOf(quantity, format.units),
        valueLabel: format.number,
        ticksOver: dayLabel ? dayTicks : dateTicks,
        tickLabel,
      }
    )
  }, [
    series,
    span,
    band,
    markers,
    quantity,
    dayLabel,
    plotHeight,
    format,
    width,
    lineHeight,
  ])

  // In a browser, a screen behind another measures zero.
  return {
    geometry,
    measureWidth: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      if (layout.width > 0) setWidth(layout.width)
    },
    measureLine: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      if (layout.height > 0) setLineHeight(Math.round(layout.height))
    },
  }
}
