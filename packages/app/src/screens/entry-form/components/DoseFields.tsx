import { type DoseDraft, EMPTY_DOSE } from '@fanleaf/shared/entry/draft'
import { MAX_PRODUCTS } from '@fanleaf/shared/entry/schema'
import { Button } from '@/components/ui/Button'
import { FieldRow, HALF } from '@/components/ui/Field'
import { IconButton } from '@/components/ui/IconButton'
import { NumberField } from '@/components/ui/NumberField'
import { TextField } from '@/components/ui/TextField'
import type { Form } from '@/hooks/useForm'
import { useTranslation } from '@/i18n/useTranslation'

interface Props {
  /** An entry's form or a recipe's. */
  form: Pick<Form<{ doses: readonly DoseDraft[] }>, 'draft' | 'patch' | 'field'>
}

export function DoseFields({ form }: Props) {
  const { t } = useTranslation()
  const { doses } = form.draft
  const onChange = (next: DoseDraft[]) => form.patch({ doses: next })
  const edit = (index: number, fields: Partial<DoseDraft>) =>
    onChange(
      doses.map((dose, at) => (at === index ? { ...dose, ...fields } : dose))
    )

  return (
    <>
      {doses.map((dose, index) => {
        const numbered = (label: string) =>
          index > 0 ? `${label} ${index + 1}` : label
        const label = numbered(t('entry.product'))
        return (
          <FieldRow key={label}>
            <TextField
              label={label}
              className={HALF}
              autoFocus={dose.product === ''}
              value={dose.product}
              onChange={(product) => edit(index, { product })}
              trailing={
                doses.length > 1 && (
                  <IconButton
                    isBare
                    icon="close"
                    label={t('common.remove', { name: label })}
                    onPress={() =>
                      onChange(doses.filter((_, at) => at !== index))
                    }
                  />
                )
              }
              {...form.field(`product.${index}`)}
            />
            <NumberField
              quantity="dosage"
              label={numbered(t('entry.dosage'))}
              className={HALF}
              value={dose.dosageMlPerL}
              onChange={(dosageMlPerL) => edit(index, { dosageMlPerL })}
              {...form.field(`dosage.${index}`)}
            />
          </FieldRow>
        )
      })}
    </>
  )
}

export function AddDoseButton({ form }: Props) {
  const { t } = useTranslation()
  const { doses } = form.draft
  if (doses.length >= MAX_PRODUCTS) return null
  return (
    <Button
      isCompact
      variant="tinted"
      icon="add"
      label={t('entry.addProduct')}
      onPress={() => form.patch({ doses: [...doses, EMPTY_DOSE] })}
    />
  )
}
