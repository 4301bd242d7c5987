import { readStrainDraft, strainDraftOf } from '@fanleaf/shared/strain/draft'
import type { OwnStrain } from '@fanleaf/shared/strain/schema'
import { router, useLocalSearchParams } from 'expo-router'
import { FormScreen } from '@/components/layout/Forms'
import { StrainFields } from '@/components/strain/StrainFields'
import { useScreenForm } from '@/hooks/useScreenForm'
import { useTranslation } from '@/i18n/useTranslation'
import { saveOwnStrain } from '@/services/strains/save-own-strain'
import { notifyDone } from '@/utils/notify'

export function StrainFormScreen({ strain }: { strain?: OwnStrain }) {
  const { t } = useTranslation()
  const name = useLocalSearchParams().name?.toString()
  const form = useScreenForm({
    initial: () => strainDraftOf(strain ?? { name }),
    read: (draft) => readStrainDraft(draft, strain),
    save: saveOwnStrain,
    onSaved: ({ id }) => {
      if (strain) router.dismissTo(`/strain/${id}`)
      else router.replace(`/strain/${id}`)
      notifyDone(t('strain.own.saved'))
    },
  })

  return (
    <FormScreen
      form={form}
      title={t(strain ? 'strain.own.edit' : 'strain.own.new')}
    >
      <StrainFields form={form} autoFocus={!strain} />
    </FormScreen>
  )
}
