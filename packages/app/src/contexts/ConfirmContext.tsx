import { usePathname } from 'expo-router'
import { createContext, type ReactNode, useState } from 'react'
import { ConfirmDialog, type Question } from '@/components/ui/ConfirmDialog'
import { useProvided } from '@/contexts/useProvided'

const ConfirmContext = createContext<
  ((question: Question) => void) | undefined
>(undefined)

/** Asks a question in the app's own dialog. */
export const useConfirm = () => useProvided(ConfirmContext)

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [question, ask] = useState<Question>()
  // A browser's Back leaves the screen under a dialog, and its question with it.
  const path = usePathname()
  const [lastPath, setLastPath] = useState(path)
  if (path !== lastPath) {
    setLastPath(path)
    ask(undefined)
  }
  return (
    <ConfirmContext value={ask}>
      {children}
      {question && (
        <ConfirmDialog {...question} onClose={() => ask(undefined)} />
      )}
    </ConfirmContext>
  )
}
