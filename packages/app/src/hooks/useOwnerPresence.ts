import { useCallback, useEffect, useRef, useState } from 'react'
import { AppState, Platform } from 'react-native'
import { useRun } from '@/contexts/ServicesContext'
import { useTranslation } from '@/i18n/useTranslation'
import { askOwner } from '@/services/lock/ask-owner'
import { isOnErrand } from '@/services/lock/errand'

// A picker left open for longer was probably left for another app.
const LONGEST_ERRAND_MS = 5 * 60_000

/** Whether the owner has shown who they are since the app was last left. */
export function useOwnerPresence() {
  const { t } = useTranslation()
  const run = useRun()
  const [presence, setPresence] = useState<'unknown' | 'shown' | 'away'>(
    'unknown'
  )
  const errandStart = useRef<number>(undefined)

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      // On iOS system screens open inside the app, so leaving is always real.
      if (state === 'background' && Platform.OS === 'android' && isOnErrand()) {
        errandStart.current = Date.now()
      } else if (state === 'background') {
        setPresence('away')
      } else if (state === 'active') {
        const wasLong =
          Date.now() - (errandStart.current ?? Date.now()) > LONGEST_ERRAND_MS
        errandStart.current = undefined
        setPresence((before) =>
          wasLong || before === 'away' ? 'unknown' : before
        )
      }
    })
    return () => subscription.remove()
  }, [])

  const ask = useCallback(async () => {
    const answer = await run(askOwner(t('privacy.lock.prompt')))
    // Whoever removed the passcode knew it, and must not be locked out.
    if (answer !== 'refused')
      setPresence((before) => (before === 'away' ? before : 'shown'))
    return answer
  }, [run, t])

  return { presence, ask }
}
