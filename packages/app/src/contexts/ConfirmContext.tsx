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
  return (
    <ConfirmContext value={ask}>
      {children}
      {question && (
        <ConfirmDialog {...question} onClose={() => ask(undefined)} />
      )}
    </ConfirmContext>
  )
}
