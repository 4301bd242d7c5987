import type { ReactNode } from 'react'

/** A real form, so that Enter in a single-line field saves. */
export function Fields(props: { onSubmit: () => void; children: ReactNode }) {
  return (
    <form
      noValidate
      className="contents"
      onSubmit={(event) => {
        event.preventDefault()
        // React would hand a sheet's event on to the form that opened it.
        event.stopPropagation()
        props.onSubmit()
      }}
    >
      {props.children}
      <button hidden type="submit" />
    </form>
  )
}
