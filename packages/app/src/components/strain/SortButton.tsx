import { type Criteria, SORTS } from '@fanleaf/shared/strain/search'
import { useState } from 'react'
import { ChoiceSheet } from '@/components/strain/ChoiceSheet'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useTranslation } from '@/i18n/useTranslation'

interface Props {
  sort: Criteria['sort']
  hasQuery: boolean
  onChange: (sort: Criteria['sort']) => void
}

export function SortButton({ sort, hasQuery, onChange }: Props) {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  const options = SORTS.filter((one) => hasQuery || one !== 'relevance')
  const shown = options.includes(sort) ? sort : 'name'
  const label = t('strain.sort.current', { order: t(`strain.sort.${shown}`) })

  return (
    <>
      <Touchable
        label={label}
        className="max-w-full flex-row items-center gap-1"
        onPress={() => setOpen(true)}
      >
        <Icon name="sort" size={18} />
        <Text variant="label" tone="accent" className="shrink">
          {label}
        </Text>
      </Touchable>
      {isOpen && (
        <ChoiceSheet
          label={t('strain.sort.label')}
          options={options}
          labelOf={(one) => t(`strain.sort.${one}`)}
          value={shown}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}
