import type { ReactNode } from 'react'

/** Holds a form's fields. On a phone, Return only closes the keyboard. */
export const Fields = (props: { onSubmit: () => void; children: ReactNode }) =>
  props.children
