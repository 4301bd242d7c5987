import type {
  Cannabinoid,
  PotencyRange,
} from '@fanleaf/shared/strain/potency-range'
import { useFormat } from '@/i18n/LocaleContext'
import { country } from '@/i18n/locales/en/country'
import { NO_VALUE } from '@/i18n/number-formats'
import { useTranslation } from '@/i18n/useTranslation'

const isCountry = (name: string): name is keyof typeof country =>
  Object.hasOwn(country, name)

export function useStrainText() {
  const { t } = useTranslation()
  const format = useFormat()

  return {
    /** The catalogue's figures are only typical, and marked so. */
    potency: (percent: number | undefined, isOwn: boolean) =>
      percent === undefined
        ? NO_VALUE
        : `${isOwn ? '' : '~'}${format.measure('potency', percent)}`,
    /** An own strain's origin is free text. */
    origin: (name: string) => (isCountry(name) ? t(`country.${name}`) : name),
    range(cannabinoid: Cannabinoid, { min, max }: PotencyRange) {
      const name = t(`strain.${cannabinoid}`)
      if (min === undefined)
        return max === undefined ? name : `${name} ≤ ${format.number(max)}`
      return max === undefined
        ? `${name} ≥ ${format.number(min)}`
        : `${name} ${format.range('potency', { min, max })}`
    },
  }
}
