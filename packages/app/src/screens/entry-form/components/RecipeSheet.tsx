import { type RecipeDraft, readRecipeDraft } from '@fanleaf/shared/recipe/draft'
import { useState } from 'react'
import { View } from 'react-native'
import { FormSheet } from '@/components/layout/Forms'
import { Button } from '@/components/ui/Button'
import { TextField } from '@/components/ui/TextField'
import { useCommand } from '@/hooks/useCommand'
import { useForm } from '@/hooks/useForm'
import { useOutline } from '@/hooks/useOutline'
import { useUndo } from '@/hooks/useUndo'
import { useTranslation } from '@/i18n/useTranslation'
import {
  AddDoseButton,
  DoseFields,
} from '@/screens/entry-form/components/DoseFields'
import { deleteRecipe } from '@/services/recipes/delete-recipe'
import { saveRecipe } from '@/services/recipes/save-recipe'
import { notifyDone } from '@/utils/notify'

interface Props {
  recipe: RecipeDraft
  onClose: () => void
}

export function RecipeSheet({ recipe, onClose }: Props) {
  const { t } = useTranslation()
  const outline = useOutline()
  // As on opening, or a recipe just saved would clash with its own name.
  const [recipes] = useState(outline.recipes)
  const stored = recipes.find(({ id }) => id === recipe.id)
  const form = useForm({
    initial: () => recipe,
    read: (draft) => readRecipeDraft(draft, recipes, outline.settings),
    save: saveRecipe,
    onSaved: () => {
      onClose()
      notifyDone(t('recipe.saved'))
    },
  })
  const offerUndo = useUndo(saveRecipe)
  const deletion = useCommand(deleteRecipe, {
    onDone: (deleted) => {
      onClose()
      offerUndo(t('recipe.deleted'), deleted)
    },
  })

  return (
    <FormSheet
      form={form}
      title={t(stored ? 'recipe.edit' : 'recipe.new')}
      onClose={onClose}
    >
      <TextField
        label={t('common.name')}
        autoFocus={!stored}
        hint={stored && t('recipe.pastStays')}
        {...form.bind('name')}
      />
      <DoseFields form={form} />
      <View className="flex-row flex-wrap justify-between gap-2">
        <AddDoseButton form={form} />
        {stored && (
          <Button
            isCompact
            variant="danger"
            icon="delete-outline"
            label={t('recipe.delete')}
            onPress={() => deletion.mutate(stored)}
          />
        )}
      </View>
    </FormSheet>
  )
}
