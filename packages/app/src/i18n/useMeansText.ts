import { SENSOR_METRICS, type Spreads } from '@fanleaf/shared/sensor/summary'
import { useFormat } from '@/i18n/LocaleContext'
import { NO_VALUE } from '@/i18n/number-formats'
import { dotted } from '@/utils/join'

/** A sensor's means: "23.4 °C · 56 % · 1.27 kPa". */
export function useMeansText() {
  const format = useFormat()
  return (spreads: Spreads) =>
    dotted(
      ...SENSOR_METRICS.map(
        (metric) =>
          spreads[metric] && format.measure(metric, spreads[metric].mean)
      )
    ) || NO_VALUE
}
