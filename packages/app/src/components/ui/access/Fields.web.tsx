import type { FieldsProps, Reveal } from '@/components/ui/access/fields-props'

/** A real form, so that Enter in a single-line field saves. */
export function Fields(props: FieldsProps) {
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

export const useReveal = (): Reveal => (field) => {
  if (!(field instanceof HTMLElement)) return
  field
    .querySelector<HTMLElement>('input, textarea, [tabindex="0"]')
    ?.focus({ preventScroll: true })
  field.scrollIntoView({ block: 'nearest' })
}
