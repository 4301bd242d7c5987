import { momentAt } from '@fanleaf/shared/calendar/moment'
import * as Clock from 'effect/Clock'
import * as Effect from 'effect/Effect'

export const now = Effect.map(Clock.currentTimeMillis, (millis) =>
  momentAt(new Date(millis))
)
