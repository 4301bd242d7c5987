import {
  type Cannabinoid,
  isBounded,
  type PotencyRange,
  readPotencyRange,
} from '@fanleaf/shared/strain/potency-range'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Chip } from '@/components/ui/Chip'
import { FieldRow, HALF } from '@/components/ui/Field'
import { NumberField } from '@/components/ui/NumberField'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { useProblemText } from '@/i18n/useProblemText'
import { useStrainText } from '@/i18n/useStrainText'
import { useTranslation } from '@/i18n/useTranslation'

const PRESETS: Record<Cannabinoid, readonly PotencyRange[]> = {
  thcPct: [{}, { max: 10 }, { min: 15 }, { min: 20 }, { min: 25 }],
  cbdPct: [{}, { max: 1 }, { min: 1 }, { min: 5 }, { min: 10 }],
}

interface Props {
  cannabinoid: Cannabinoid
  range: PotencyRange
  onChange: (range: PotencyRange) => void
  onClose: () => void
}

export function PotencySheet({ cannabinoid, range, onChange, onClose }: Props) {
  const { t } = useTranslation()
  const text = useStrainText()
  const problemText = useProblemText()
  const [draft, setDraft] = useState({
    min: range.min ?? '',
    max: range.max ?? '',
  })
  const [wasSubmitted, setSubmitted] = useState(false)
  const { value, problems } = readPotencyRange(draft)

  const apply = (chosen: PotencyRange) => {
    onClose()
    onChange(chosen)
  }
  const submit = () => (value ? apply(value) : setSubmitted(true))

  return (
    <Sheet
      title={t('strain.filter.range', { name: t(`strain.${cannabinoid}`) })}
      onClose={onClose}
      footer={<Button label={t('strain.filter.apply')} onPress={submit} />}
    >
      <View className="flex-row flex-wrap gap-2">
        {PRESETS[cannabinoid].map((preset) => {
          const label = text.range(cannabinoid, preset)
          return (
            <Chip
              key={label}
              label={isBounded(preset) ? label : t('strain.filter.any')}
              isOn={preset.min === range.min && preset.max === range.max}
              onPress={() => apply(preset)}
            />
          )
        })}
      </View>
      <FieldRow>
        {(['min', 'max'] as const).map((end) => {
          const problem = wasSubmitted ? problems[end] : undefined
          return (
            <NumberField
              key={end}
              quantity="potency"
              label={t(`strain.filter.${end}`)}
              className={HALF}
              value={draft[end]}
              error={problem && problemText(problem)}
              onChange={(typed) => setDraft({ ...draft, [end]: typed })}
              onSubmitEditing={submit}
            />
          )
        })}
      </FieldRow>
      <Text variant="small" tone="muted">
        {t('strain.filter.unknownHint')}
      </Text>
    </Sheet>
  )
}
