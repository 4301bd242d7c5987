import { isBlankDose } from '@fanleaf/shared/entry/draft'
import { recentDosesOf } from '@fanleaf/shared/entry/recents'
import { MAX_PRODUCTS } from '@fanleaf/shared/entry/schema'
import type { RecipeDraft } from '@fanleaf/shared/recipe/draft'
import { completeDosesOf, isMixOf } from '@fanleaf/shared/recipe/mixing'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Disclosure } from '@/components/ui/Disclosure'
import { useOutline } from '@/hooks/useOutline'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import {
  AddDoseButton,
  DoseFields,
} from '@/screens/entry-form/components/DoseFields'
import type { FieldsProps } from '@/screens/entry-form/components/fields-props'
import { MixCard } from '@/screens/entry-form/components/MixCard'
import { RecipeChooser } from '@/screens/entry-form/components/RecipeChooser'
import { RecipeSheet } from '@/screens/entry-form/components/RecipeSheet'
import { Suggestion } from '@/screens/entry-form/components/Suggestion'

const RECENT_PRODUCTS = 4

/** A feeding's products: typed, picked from recent ones, or from a recipe. */
export function FeedingFields({ form, surroundings, recent }: FieldsProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const { recipes } = useOutline()
  const [edited, setEdited] = useState<RecipeDraft>()
  const listed = form.draft.doses.filter((dose) => !isBlankDose(dose))
  const doses = completeDosesOf(listed, format.units)
  const isRecipe = recipes.some((recipe) => isMixOf(recipe, doses))
  const offers =
    listed.length < MAX_PRODUCTS ? recentDosesOf(recent, listed) : []

  return (
    <>
      {recipes.length > 0 && (
        <RecipeChooser
          doses={doses}
          onChoose={(recipe) => form.patch({ doses: recipe.doses })}
          onEdit={setEdited}
        />
      )}
      <DoseFields form={form} />
      <View className="flex-row flex-wrap gap-2">
        {offers.slice(0, RECENT_PRODUCTS).map((dose) => {
          const text = `${dose.product}, ${format.measure('dosage', dose.dosageMlPerL)}`
          return (
            <Suggestion
              key={dose.product}
              text={text}
              label={t('logging.use', { value: text })}
              onPress={() => form.patch({ doses: [...listed, dose] })}
            />
          )
        })}
        <AddDoseButton form={form} />
        {doses.length > 0 && !isRecipe && (
          <Button
            isCompact
            variant="tinted"
            icon="bookmark-border"
            label={t('recipe.saveAs')}
            onPress={() => setEdited({ name: '', doses: listed })}
          />
        )}
        {doses.length > 0 && (
          <Disclosure label={t('recipe.measure')} isInUse={isRecipe}>
            <MixCard
              doses={doses}
              draft={form.draft}
              surroundings={surroundings}
            />
          </Disclosure>
        )}
      </View>
      {edited && (
        <RecipeSheet recipe={edited} onClose={() => setEdited(undefined)} />
      )}
    </>
  )
}
