import { createContext } from 'react'

/** For a form's header action: lets the form close without a question. */
export const FormReleaseContext = createContext<(() => void) | undefined>(
  undefined
)
