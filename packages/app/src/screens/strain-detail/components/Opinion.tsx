import type { Strain, StrainNote } from '@fanleaf/shared/strain/schema'
import { useState } from 'react'
import { Field } from '@/components/ui/Field'
import { Group, Row } from '@/components/ui/Rows'
import { StarRating } from '@/components/ui/StarRating'
import { useCommand } from '@/hooks/useCommand'
import { useTranslation } from '@/i18n/useTranslation'
import { NoteSheet } from '@/screens/strain-detail/components/NoteSheet'
import { changeStrainNote } from '@/services/strains/change-strain-note'

interface Props {
  strain: Strain
  opinion: StrainNote | undefined
}

/** The grower's rating and note. */
export function Opinion({ strain, opinion }: Props) {
  const { t } = useTranslation()
  const [isWriting, setWriting] = useState(false)
  const { mutate } = useCommand(changeStrainNote)

  return (
    <Group title={t('strain.opinion')}>
      <Field label={t('strain.rating.own')}>
        <StarRating
          label={t('strain.rating.own')}
          value={opinion?.rating}
          onChange={(rating) => mutate({ strainId: strain.id, rating })}
        />
      </Field>
      <Row
        icon="edit-note"
        label={t(opinion?.note ? 'strain.note.edit' : 'strain.note.add')}
        detail={opinion?.note}
        onPress={() => setWriting(true)}
      />
      {isWriting && (
        <NoteSheet
          strain={strain}
          note={opinion?.note}
          onClose={() => setWriting(false)}
        />
      )}
    </Group>
  )
}
