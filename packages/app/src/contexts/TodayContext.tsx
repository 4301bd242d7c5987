import { type Day, dayAt } from '@fanleaf/shared/calendar/day'
import { createContext, type ReactNode, useState } from 'react'
import { useProvided } from '@/contexts/useProvided'
import { useClockTick } from '@/hooks/useClockTick'

const TodayContext = createContext<Day | undefined>(undefined)

export const useToday = () => useProvided(TodayContext)

export function TodayProvider({ children }: { children: ReactNode }) {
  const [today, setToday] = useState(() => dayAt(new Date()))
  useClockTick((now) => setToday(dayAt(now)))
  return <TodayContext value={today}>{children}</TodayContext>
}
