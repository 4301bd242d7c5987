import {
  type Day,
  dayAt,
  midnightOf,
  shiftDay,
} from '@fanleaf/shared/calendar/day'
import { createContext, type ReactNode, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { useProvided } from '@/contexts/useProvided'

const TodayContext = createContext<Day | undefined>(undefined)

export const useToday = () => useProvided(TodayContext)

// Timers stand still while a device sleeps, so none is trusted for long.
const LONGEST_WAIT_MS = 60_000

export function TodayProvider({ children }: { children: ReactNode }) {
  const [today, setToday] = useState(() => dayAt(new Date()))

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>
    const look = () => {
      const day = dayAt(new Date())
      const untilMidnight = midnightOf(shiftDay(day, 1)).getTime() - Date.now()
      setToday(day)
      clearTimeout(timer)
      timer = setTimeout(look, Math.min(untilMidnight, LONGEST_WAIT_MS))
    }
    look()
    const subscription = AppState.addEventListener('change', look)
    return () => {
      clearTimeout(timer)
      subscription.remove()
    }
  }, [])

  return <TodayContext value={today}>{children}</TodayContext>
}
