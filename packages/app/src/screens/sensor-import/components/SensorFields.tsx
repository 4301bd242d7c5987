import type { Sensor, SensorDraft } from '@fanleaf/shared/sensor/draft'
import { ChoiceField } from '@/components/ui/ChoiceChips'
import { TextField } from '@/components/ui/TextField'
import type { Form } from '@/hooks/useForm'
import { useTranslation } from '@/i18n/useTranslation'
import { PlaceField } from '@/screens/sensor-import/components/PlaceField'

/** No sensor has an empty name. */
const NEW = ''

interface Props {
  form: Form<SensorDraft>
  known: readonly Sensor[]
  writtenName: string
}

/** Whose readings these are: one of the grow's sensors, or a new one. */
export function SensorFields({ form, known, writtenName }: Props) {
  const { t } = useTranslation()
  const { identity, isElsewhere } = form.draft
  const name = typeof identity === 'object' ? identity.known : undefined
  const { error, ref } = form.field('identity')
  const question = t('sensor.preview.open', { name: writtenName })

  return (
    <>
      {known.length > 0 && (
        <ChoiceField
          ref={ref}
          label={t('sensor.preview.which')}
          hint={
            identity === 'open'
              ? question
              : name && t('sensor.preview.continues', { name })
          }
          error={error && question}
          options={[...known.map((sensor) => sensor.name), NEW]}
          labelOf={(option) => option || t('sensor.preview.newSensor')}
          value={identity === 'new' ? NEW : name}
          onChange={(option) =>
            form.patch({ identity: option === NEW ? 'new' : { known: option } })
          }
        />
      )}
      {identity === 'new' && (
        <>
          <TextField label={t('sensor.preview.name')} {...form.bind('name')} />
          <PlaceField
            isElsewhere={isElsewhere}
            onChange={(next) => form.patch({ isElsewhere: next })}
          />
        </>
      )}
    </>
  )
}
