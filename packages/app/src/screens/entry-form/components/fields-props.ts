import type { EntryDraft } from '@fanleaf/shared/entry/draft'
import type { EntrySurroundings } from '@fanleaf/shared/entry/read-draft'
import type { Entry } from '@fanleaf/shared/entry/schema'
import type { Form } from '@/hooks/useForm'

/** What each group of the entry form's fields is given. */
export interface FieldsProps {
  form: Form<EntryDraft>
  surroundings: EntrySurroundings
  /** The entries that suggestions come from, newest first. */
  recent: readonly Entry[]
}
