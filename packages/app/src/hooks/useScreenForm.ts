import { usePreventRemove } from 'expo-router'
import { useState } from 'react'
import { useDiscardQuestion } from '@/hooks/useDiscardQuestion'
import { type FormOptions, useForm } from '@/hooks/useForm'

/** A form that fills a screen: leaving it with unsaved changes asks first. */
export function useScreenForm<Draft, Value, Result>(
  options: FormOptions<Draft, Value, Result>
) {
  const askToDiscard = useDiscardQuestion()
  const [isReleased, setReleased] = useState(false)
  const form = useForm({
    ...options,
    onSaved: (result: Result) => {
      release()
      options.onSaved(result)
    },
  })

  const stopPreventing = usePreventRemove(
    form.isDirty && !isReleased,
    ({ repeat }) =>
      askToDiscard(() => {
        setReleased(true)
        repeat()
      })
  )

  /** Lets the screen close without a question. */
  function release() {
    setReleased(true)
    stopPreventing()
  }

  return { ...form, release }
}
