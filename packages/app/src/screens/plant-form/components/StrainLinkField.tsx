import type { Strain } from '@fanleaf/shared/strain/schema'
import { useState } from 'react'
import { View } from 'react-native'
import { Field, fieldBox } from '@/components/ui/Field'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useTranslation } from '@/i18n/useTranslation'
import { StrainPicker } from '@/screens/plant-form/components/StrainPicker'
import { spoken } from '@/utils/join'

interface Props {
  name: string | undefined
  onChange: (strain: Strain | undefined) => void
}

export function StrainLinkField({ name, onChange }: Props) {
  const { t } = useTranslation()
  const [isPicking, setPicking] = useState(false)
  const label = t('strain.link.label')

  return (
    <Field label={label}>
      <View className={fieldBox(undefined)}>
        <Touchable
          label={name ? spoken(label, name) : t('strain.link.choose')}
          className="flex-1 flex-row items-center gap-2 self-stretch px-[16px] py-2"
          onPress={() => setPicking(true)}
        >
          <Text tone={name ? 'ink' : 'muted'} className="flex-1">
            {name ?? t('strain.link.choose')}
          </Text>
          <Icon name="search" color="muted" />
        </Touchable>
        {name ? (
          <IconButton
            isBare
            icon="close"
            label={t('strain.link.remove')}
            onPress={() => onChange(undefined)}
          />
        ) : null}
      </View>
      {isPicking && (
        <StrainPicker
          onClose={() => setPicking(false)}
          onPick={(strain) => {
            setPicking(false)
            onChange(strain)
          }}
        />
      )}
    </Field>
  )
}
