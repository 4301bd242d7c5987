import { readNoteDraft } from '@fanleaf/shared/strain/draft'
import type { Strain } from '@fanleaf/shared/strain/schema'
import { FormSheet } from '@/components/layout/Forms'
import { TextField } from '@/components/ui/TextField'
import { useForm } from '@/hooks/useForm'
import { useTranslation } from '@/i18n/useTranslation'
import { changeStrainNote } from '@/services/strains/change-strain-note'
import { notifyDone } from '@/utils/notify'

interface Props {
  strain: Strain
  note: string | undefined
  onClose: () => void
}

export function NoteSheet({ strain, note = '', onClose }: Props) {
  const { t } = useTranslation()
  const form = useForm({
    initial: () => ({ note }),
    read: (draft) => readNoteDraft(strain.id, draft.note),
    save: changeStrainNote,
    onSaved: () => {
      onClose()
      notifyDone(t('strain.note.saved'))
    },
  })
  return (
    <FormSheet form={form} title={strain.name} onClose={onClose}>
      <TextField
        multiline
        autoFocus
        label={t('common.note')}
        placeholder={t('strain.note.example')}
        {...form.bind('note')}
      />
    </FormSheet>
  )
}
