import { formReader } from '@fanleaf/shared/common/form-reader'
import type { EntryDraft } from '@fanleaf/shared/entry/draft'
import {
  amountFor,
  type EntrySurroundings,
  recipientsOf,
} from '@fanleaf/shared/entry/read-draft'
import type { Dose } from '@fanleaf/shared/entry/schema'
import { concentrateFor } from '@fanleaf/shared/recipe/mixing'
import { readNumber } from '@fanleaf/shared/units/number-input'
import { useState } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { NumberField } from '@/components/ui/NumberField'
import { Text } from '@/components/ui/Text'
import { useFormat } from '@/i18n/LocaleContext'
import { NO_VALUE } from '@/i18n/number-formats'
import { useProblemText } from '@/i18n/useProblemText'
import { useTranslation } from '@/i18n/useTranslation'

interface Props {
  doses: readonly Dose[]
  draft: EntryDraft
  surroundings: EntrySurroundings
}

/** How much of each product goes into a volume: at first, what the plants get. */
export function MixCard({ doses, draft, surroundings }: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const problemText = useProblemText()
  const [typed, setTyped] = useState<string>()
  const read = formReader(format.units)
  const total = recipientsOf(draft, surroundings.plants).reduce(
    (sum, { id }) => sum + (amountFor(draft, id, read) ?? 0),
    0
  )
  const volume = typed ?? (total || '')
  const { value, problem } = readNumber(volume, 'mixVolume', format.units)

  return (
    <Card
      role="group"
      aria-label={t('recipe.measure')}
      className="w-full gap-2"
    >
      <NumberField
        quantity="mixVolume"
        label={t('recipe.volume')}
        value={volume}
        onChange={setTyped}
        error={problem && problemText(problem)}
      />
      {doses.map((dose, index) => (
        <View
          // biome-ignore lint/suspicious/noArrayIndexKey: a product can be listed twice
          key={index}
          accessible
          className="flex-row items-baseline gap-3"
        >
          <Text className="flex-1">{dose.product}</Text>
          <Text variant="title">
            {value === undefined
              ? NO_VALUE
              : format.measure('concentrate', concentrateFor(dose, value))}
          </Text>
        </View>
      ))}
    </Card>
  )
}
