import type { Units } from '@fanleaf/shared/units/schema'
import * as Effect from 'effect/Effect'
import { now } from '@/services/diary/now'
import { changeSettings } from '@/services/settings/change-settings'

/** The first write of a new diary, which also sets its units. */
export const confirmAge = (units: Units) =>
  Effect.flatMap(now, (ageConfirmedAt) =>
    changeSettings({ ...units, ageConfirmedAt })
  )
