import {
  DAY_ORDERS,
  type PreviewSensor,
  type Question,
} from '@fanleaf/shared/sensor/preview'
import { Units } from '@fanleaf/shared/units/schema'
import type { ReactNode } from 'react'
import { Group, Row } from '@/components/ui/Rows'
import { Text } from '@/components/ui/Text'
import { useFormat } from '@/i18n/LocaleContext'
import { useMeansText } from '@/i18n/useMeansText'
import { useTranslation } from '@/i18n/useTranslation'
import type { Answering } from '@/screens/sensor-import/useFileReading'
import { dotted } from '@/utils/join'

function Asking(props: { title: string; why: string; children: ReactNode }) {
  return (
    <>
      <Text role="heading" aria-level={2} variant="figure" className="pt-4">
        {props.title}
      </Text>
      <Text tone="muted">{props.why}</Text>
      <Group>{props.children}</Group>
    </>
  )
}

export function FileQuestion({
  question,
  onAnswer,
}: Pick<Answering, 'onAnswer'> & { question: Question }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { code, line, text } = question
  return (
    <Asking
      title={t(`sensor.question.${code}`)}
      why={t(`sensor.question.${code}Why`, { line, text })}
    >
      {question.code === 'dayOrder'
        ? DAY_ORDERS.map((dayOrder) => (
            <Row
              key={dayOrder}
              icon="event"
              label={t(`sensor.answer.${dayOrder}`)}
              detail={
                question[dayOrder] && format.day(question[dayOrder], 'full')
              }
              onPress={() => onAnswer({ dayOrder })}
            />
          ))
        : Units.fields.tempUnit.literals.map((tempUnit) => (
            <Row
              key={tempUnit}
              icon="thermostat"
              label={t(`sensor.answer.${tempUnit}`)}
              onPress={() => onAnswer({ tempUnit })}
            />
          ))}
    </Asking>
  )
}

export function SensorQuestion(props: {
  sensors: readonly PreviewSensor[]
  onChoose: (name: string) => void
}) {
  const { t } = useTranslation()
  const meansText = useMeansText()
  return (
    <Asking
      title={t('sensor.question.sensor')}
      why={t('sensor.question.sensorWhy')}
    >
      {props.sensors.map(({ name, total: { rows, temp, rh } }) => (
        <Row
          key={name}
          icon="sensors"
          label={name}
          detail={dotted(
            t('sensor.rows', { count: rows }),
            meansText({ temp, rh })
          )}
          onPress={() => props.onChoose(name)}
        />
      ))}
    </Asking>
  )
}
