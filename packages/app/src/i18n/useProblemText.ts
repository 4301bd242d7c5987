import type { Problem } from '@fanleaf/shared/common/problem'
import {
  QUANTITIES,
  type Quantity,
  toShown,
} from '@fanleaf/shared/units/quantities'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'

/** Words a refusal, with bounds in the unit shown. */
export function useProblemText() {
  const { t } = useTranslation()
  const format = useFormat()

  const bounds = (quantity: Quantity) => {
    const { min, max, aboveMin } = QUANTITIES[quantity]
    const shown = (stored: number) =>
      format.number(toShown(quantity, stored, format.units))
    return t(aboveMin ? 'problem.notAbove' : 'problem.outOfBounds', {
      min: shown(min),
      max: format.withUnit(quantity, shown(max)),
    })
  }

  return (problem: Problem): string => {
    switch (problem.code) {
      case 'outOfBounds':
        return problem.suggestion === undefined
          ? bounds(problem.quantity)
          : `${bounds(problem.quantity)} ${t('problem.suggestion', { value: format.number(problem.suggestion) })}`
      case 'ambiguous': {
        const [small = '', large = ''] = problem.options.map((shown) =>
          format.editable(problem.quantity, shown)
        )
        return t('problem.ambiguous', { small, large })
      }
      case 'tooLong':
        return t('problem.tooLong', { limit: format.number(problem.limit) })
      case 'diaryClosed':
        return t('problem.diaryClosed', { name: problem.name })
      case 'beforePhase':
      case 'afterPhase':
        return t(`problem.${problem.code}`, {
          phase: t(`terms.phase.${problem.phase}`),
          date: format.day(problem.day),
        })
      default:
        return 'day' in problem
          ? t(`problem.${problem.code}`, { date: format.day(problem.day) })
          : t(`problem.${problem.code}`)
    }
  }
}
