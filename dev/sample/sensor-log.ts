import { midnightOf, shiftDay } from '@fanleaf/shared/calendar/day'
import { aSensorLog } from '@test/fixtures/sensor-log'

export const LIGHTS_ON_HOUR = 7
const DAYS = 24

/** The main tent's hygrometer up to last night: warm days, cool damp nights. */
export const sampleSensorLog = (today) =>
  aSensorLog({
    from: midnightOf(shiftDay(today, -DAYS)),
    hours: DAYS * 24,
    climateAt(hour) {
      const sinceOn = (hour + 24 - LIGHTS_ON_HOUR) % 24
      const settled = 1 - Math.exp(-((sinceOn % 12) + 1) / 1.5)
      const warmth = sinceOn < 12 ? settled : 1 - settled
      const weather = Math.sin(hour / 61) * 0.7 + Math.sin(hour / 17) * 0.3
      return {
        temp: 20.4 + warmth * 4.2 + weather,
        rh: 54.5 - warmth * 5 - weather * 2,
      }
    },
  })
