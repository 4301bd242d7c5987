import { readStrainDraft, strainDraftOf } from '@fanleaf/shared/strain/draft'
import type { Strain } from '@fanleaf/shared/strain/schema'
import { useState } from 'react'
import { View } from 'react-native'
import { FormSheet } from '@/components/layout/Forms'
import { COLUMN, Screen } from '@/components/layout/Screen'
import { StrainBrowser } from '@/components/strain/StrainBrowser'
import { StrainFields } from '@/components/strain/StrainFields'
import { IconButton } from '@/components/ui/IconButton'
import { KeyboardInset } from '@/components/ui/keyboard/Keyboard'
import { Overlay } from '@/components/ui/overlay/Overlay'
import { PinnedTitle } from '@/components/ui/PinnedTitle'
import { useForm } from '@/hooks/useForm'
import { useTranslation } from '@/i18n/useTranslation'
import { saveOwnStrain } from '@/services/strains/save-own-strain'
import { cx } from '@/utils/join'
import { notifyDone } from '@/utils/notify'

interface Props {
  onPick: (strain: Strain) => void
  onClose: () => void
}

/** Strain search over the plant form, which stays as it is underneath. */
export function StrainPicker({ onPick, onClose }: Props) {
  const { t } = useTranslation()
  const [newName, setNewName] = useState<string>()
  const title = t('strain.link.choose')

  return (
    <>
      <Overlay label={title} onClose={onClose}>
        <Screen>
          <KeyboardInset>
            <View
              className={cx(
                COLUMN,
                'flex-row items-center gap-[12px] py-[12px]'
              )}
            >
              <IconButton
                icon="arrow-back"
                label={t('common.back')}
                onPress={onClose}
              />
              <PinnedTitle title={title} />
            </View>
            <StrainBrowser autoFocus onPick={onPick} onAdd={setNewName} />
          </KeyboardInset>
        </Screen>
      </Overlay>
      {newName !== undefined && (
        <NewStrainSheet
          name={newName}
          onPick={onPick}
          onClose={() => setNewName(undefined)}
        />
      )}
    </>
  )
}

function NewStrainSheet({ name, onPick, onClose }: Props & { name: string }) {
  const { t } = useTranslation()
  const form = useForm({
    initial: () => strainDraftOf({ name }),
    read: (draft) => readStrainDraft(draft),
    save: saveOwnStrain,
    onSaved: (strain) => {
      onPick(strain)
      notifyDone(t('strain.own.saved'))
    },
  })
  return (
    <FormSheet form={form} title={t('strain.own.new')} onClose={onClose}>
      <StrainFields form={form} />
    </FormSheet>
  )
}
