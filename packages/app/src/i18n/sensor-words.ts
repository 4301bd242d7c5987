import type { Refusal } from '@fanleaf/shared/sensor/errors'
import type { TFunction } from 'i18next'

/** Why a file gives no readings. */
export function refusalText(t: TFunction, refusal: Refusal) {
  if (refusal.code === 'tooLarge')
    return t('sensor.refusal.tooLarge', { maxMegabytes: refusal.maxMegabytes })
  if (refusal.code === 'severalTables')
    return t('sensor.refusal.severalTables', { line: refusal.line })
  if (refusal.code !== 'noReadings') return t(`sensor.refusal.${refusal.code}`)
  const reasons = refusal.skipped.map(({ reason }) => reason)
  if (reasons.includes('inFuture')) return t('sensor.refusal.onlyFuture')
  return t(
    `sensor.refusal.${reasons[0] === 'noReading' ? 'onlyTimes' : 'noReadings'}`
  )
}
