import { useState } from 'react'
import { IconButton } from '@/components/ui/IconButton'
import { Group, Row, type RowProps } from '@/components/ui/Rows'
import { Sheet } from '@/components/ui/Sheet'
import { useTranslation } from '@/i18n/useTranslation'

export interface MenuItem
  extends Pick<RowProps, 'icon' | 'label' | 'detail' | 'isDestructive'> {
  /** Needed where two labels can be the same. */
  id?: string
  onPress: () => void
}

interface Props {
  title: string
  items: readonly MenuItem[]
}

export function MenuSheet({
  title,
  items,
  onClose,
}: Props & { onClose: () => void }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Group>
        {items.map(({ id, onPress, ...item }) => (
          <Row
            key={id ?? item.label}
            {...item}
            trailing={null}
            onPress={() => {
              onClose()
              onPress()
            }}
          />
        ))}
      </Group>
    </Sheet>
  )
}

export function MenuButton(props: Props) {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      <IconButton
        icon="more-horiz"
        label={t('common.moreOptions')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <MenuSheet {...props} onClose={() => setOpen(false)} />}
    </>
  )
}
