import { useState } from 'react'
import { Group, Row } from '@/components/ui/Rows'
import { useTranslation } from '@/i18n/useTranslation'
import {
  type ColumnsProps,
  ColumnsSheet,
} from '@/screens/sensor-import/components/ColumnsSheet'
import { dotted } from '@/utils/join'

/** Names the columns that were read, and leads to reassigning them. */
export function ColumnsRow(props: ColumnsProps) {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  const read = props.columns.filter(({ role }) => role !== 'ignored')
  return (
    <>
      <Group>
        <Row
          icon="view-column"
          label={t('sensor.columns.change')}
          detail={dotted(...read.map(({ header }) => header))}
          onPress={() => setOpen(true)}
        />
      </Group>
      {isOpen && <ColumnsSheet {...props} onClose={() => setOpen(false)} />}
    </>
  )
}
