import {
  COLUMN_ROLES,
  type Column,
  type ColumnRole,
  DAY_ORDERS,
  type TempUnit,
} from '@fanleaf/shared/sensor/preview'
import { Units } from '@fanleaf/shared/units/schema'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { ChoiceChips, ChoiceField } from '@/components/ui/ChoiceChips'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Group, Row } from '@/components/ui/Rows'
import { Sheet } from '@/components/ui/Sheet'
import { useTranslation } from '@/i18n/useTranslation'
import type { Answering } from '@/screens/sensor-import/useFileReading'
import { dotted } from '@/utils/join'

const ICONS: Record<ColumnRole, IconName> = {
  time: 'schedule',
  temp: 'thermostat',
  rh: 'water-drop',
  sensor: 'sensors',
  value: 'numbers',
  ignored: 'remove',
}

export interface ColumnsProps extends Answering {
  columns: readonly Column[]
  /** The unit in use, where the file doesn't state it. */
  assumedUnit?: TempUnit
}

/** Corrects how the file is read: its columns, and any earlier answer. */
export function ColumnsSheet({
  columns,
  assumedUnit,
  answers,
  onAnswer,
  onClose,
}: ColumnsProps & { onClose: () => void }) {
  const { t } = useTranslation()
  const [draft, setDraft] = useState(answers)
  const [openPlace, open] = useState<number>()
  const unit = draft.tempUnit ?? assumedUnit

  const row = ({ header, example, role: found }: Column, place: number) => {
    const role = draft.roles?.[place] ?? found
    const name = header || t('sensor.columns.unnamed', { number: place + 1 })
    const isOpen = place === openPlace
    return (
      <View key={place} className="gap-3">
        <Row
          icon={ICONS[role]}
          label={name}
          detail={dotted(t(`sensor.columns.role.${role}`), example)}
          aria-expanded={isOpen}
          trailing={
            <Icon name={isOpen ? 'expand-less' : 'expand-more'} color="muted" />
          }
          onPress={() => open(isOpen ? undefined : place)}
        />
        {isOpen && (
          <ChoiceChips
            label={name}
            options={COLUMN_ROLES}
            labelOf={(option) => t(`sensor.columns.role.${option}`)}
            value={role}
            onChange={(next) =>
              setDraft({ ...draft, roles: { ...draft.roles, [place]: next } })
            }
          />
        )}
      </View>
    )
  }

  return (
    <Sheet
      title={t('sensor.columns.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('sensor.columns.apply')}
          onPress={() => onAnswer(draft)}
        />
      }
    >
      {draft.dayOrder && (
        <ChoiceField
          label={t('sensor.columns.dates')}
          options={DAY_ORDERS}
          labelOf={(option) => t(`sensor.answer.${option}`)}
          value={draft.dayOrder}
          onChange={(dayOrder) => setDraft({ ...draft, dayOrder })}
        />
      )}
      {unit && (
        <ChoiceField
          label={t('sensor.preview.unit')}
          options={Units.fields.tempUnit.literals}
          labelOf={(option) => t(`sensor.answer.${option}`)}
          value={unit}
          onChange={(tempUnit) => setDraft({ ...draft, tempUnit })}
        />
      )}
      <Group>{columns.map(row)}</Group>
    </Sheet>
  )
}
