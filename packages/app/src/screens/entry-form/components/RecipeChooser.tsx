import type { Dose } from '@fanleaf/shared/entry/schema'
import { isMixOf } from '@fanleaf/shared/recipe/mixing'
import type { Recipe } from '@fanleaf/shared/recipe/schema'
import { useState } from 'react'
import { View } from 'react-native'
import { Chip } from '@/components/ui/Chip'
import { Field } from '@/components/ui/Field'
import { IconButton } from '@/components/ui/IconButton'
import { MenuSheet } from '@/components/ui/Menu'
import { useOutline } from '@/hooks/useOutline'
import { useTranslation } from '@/i18n/useTranslation'
import { dotted } from '@/utils/join'

interface Props {
  /** The form's products. A recipe that equals them shows as chosen. */
  doses: readonly Dose[]
  onChoose: (recipe: Recipe) => void
  onEdit: (recipe: Recipe) => void
}

export function RecipeChooser({ doses, onChoose, onEdit }: Props) {
  const { t } = useTranslation()
  const { recipes } = useOutline()
  const [isListOpen, setListOpen] = useState(false)

  return (
    <Field label={t('recipe.label')}>
      <View className="flex-row items-start gap-2">
        <View
          role="radiogroup"
          aria-label={t('recipe.label')}
          className="flex-1 flex-row flex-wrap gap-2"
        >
          {recipes.map((recipe) => (
            <Chip
              key={recipe.id}
              role="radio"
              label={recipe.name}
              isOn={isMixOf(recipe, doses)}
              onPress={() => onChoose(recipe)}
            />
          ))}
        </View>
        <IconButton
          icon="edit"
          label={t('recipe.editAll')}
          onPress={() => setListOpen(true)}
        />
      </View>
      {isListOpen && (
        <MenuSheet
          title={t('recipe.editAll')}
          items={recipes.map((recipe) => ({
            id: recipe.id,
            icon: 'science',
            label: recipe.name,
            detail: dotted(...recipe.doses.map(({ product }) => product)),
            onPress: () => onEdit(recipe),
          }))}
          onClose={() => setListOpen(false)}
        />
      )}
    </Field>
  )
}
