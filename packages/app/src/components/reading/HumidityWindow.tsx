import type { GrowingPhase } from '@fanleaf/shared/plant/schema'
import {
  type Air,
  type AirTargets,
  humidityWindowOf,
} from '@fanleaf/shared/reading/humidity-window'
import { Aside } from '@/components/ui/Notice'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'

interface Props {
  air: Air
  phase: GrowingPhase
  targets: AirTargets
}

/** The humidity that meets both the humidity and the VPD target, if any does. */
export function HumidityWindow({ air, phase, targets }: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const found = humidityWindowOf(air, targets, format.units)
  const setting = {
    temp: format.measure('temp', air.tempC),
    phase: t(`logging.inPhase.${phase}`),
  }
  const text = found
    ? t('logging.humidityFits', {
        ...setting,
        humidity:
          found.min === found.max
            ? format.measure('rh', found.min)
            : format.withUnit('rh', format.range('rh', found)),
      })
    : t('logging.noHumidityFits', setting)
  return <Aside icon="calculate" text={text} />
}
