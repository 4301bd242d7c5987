import { Plant } from '@fanleaf/shared/plant/schema'
import type { StrainDraft } from '@fanleaf/shared/strain/draft'
import { CANNABINOIDS } from '@fanleaf/shared/strain/potency-range'
import { Genetics, StrainEffect } from '@fanleaf/shared/strain/schema'
import { View } from 'react-native'
import { Chip } from '@/components/ui/Chip'
import { ChoiceField } from '@/components/ui/ChoiceChips'
import { Disclosure } from '@/components/ui/Disclosure'
import { Field, FieldRow, HALF } from '@/components/ui/Field'
import { NumberField } from '@/components/ui/NumberField'
import { TextField } from '@/components/ui/TextField'
import type { Form } from '@/hooks/useForm'
import { useTranslation } from '@/i18n/useTranslation'

interface Props {
  form: Form<StrainDraft>
  autoFocus?: boolean
}

/** The fields of a strain of the grower's own. */
export function StrainFields({ form, autoFocus }: Props) {
  const { t } = useTranslation()
  const { type, effects, producer, origin } = form.draft
  const toggle = (effect: StrainEffect) =>
    form.patch({
      effects: effects.includes(effect)
        ? effects.filter((other) => other !== effect)
        : [...effects, effect],
    })

  return (
    <>
      <TextField
        label={t('common.name')}
        autoFocus={autoFocus}
        {...form.bind('name')}
      />
      <ChoiceField
        label={t('strain.genetics.label')}
        options={Genetics.literals}
        labelOf={(genetics) => t(`strain.genetics.${genetics}`)}
        {...form.bind('genetics')}
      />
      <ChoiceField
        label={t('plant.type')}
        options={Plant.fields.type.literals}
        labelOf={(one) => t(`terms.plantType.${one}`)}
        {...form.bind('type')}
      />
      <NumberField
        quantity="days"
        label={t(
          type === 'autoflower' ? 'plant.totalDays' : 'plant.flowerDays'
        )}
        placeholder={t('common.optional')}
        {...form.bind('floweringDays')}
      />
      <FieldRow>
        {CANNABINOIDS.map((key) => (
          <NumberField
            key={key}
            quantity="potency"
            label={t(`strain.${key}`)}
            placeholder={t('common.optional')}
            className={HALF}
            {...form.bind(key)}
          />
        ))}
      </FieldRow>
      <Disclosure
        label={t('strain.own.extras')}
        isInUse={[effects, producer, origin].some(({ length }) => length > 0)}
      >
        {(['producer', 'origin'] as const).map((key) => (
          <TextField
            key={key}
            label={t(`strain.${key}`)}
            placeholder={t('common.optional')}
            {...form.bind(key)}
          />
        ))}
        <Field label={t('strain.effects')}>
          <View className="flex-row flex-wrap gap-2">
            {StrainEffect.literals.map((effect) => (
              <Chip
                key={effect}
                role="checkbox"
                label={t(`strain.effect.${effect}`)}
                isOn={effects.includes(effect)}
                onPress={() => toggle(effect)}
              />
            ))}
          </View>
        </Field>
      </Disclosure>
    </>
  )
}
