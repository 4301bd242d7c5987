import { round } from '@fanleaf/shared/common/round'
import type { Grow } from '@fanleaf/shared/grow/schema'
import {
  readSensorDraft,
  type SensorDraft,
  sensorDraftOf,
} from '@fanleaf/shared/sensor/draft'
import type { SensorLog } from '@fanleaf/shared/sensor/merge'
import type {
  PreviewSensor,
  SensorPreview,
} from '@fanleaf/shared/sensor/preview'
import { identityOf } from '@fanleaf/shared/sensor/recognise'
import { meetsAPlant } from '@fanleaf/shared/sensor/stay'
import { useState } from 'react'
import { FormScreen } from '@/components/layout/Forms'
import { GRACE_MS } from '@/components/layout/Loaded'
import { Aside, Notice } from '@/components/ui/Notice'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { useForm } from '@/hooks/useForm'
import { useOutline } from '@/hooks/useOutline'
import { useSensorImports } from '@/hooks/useSensorImports'
import { useSettled } from '@/hooks/useSettled'
import { useTranslation } from '@/i18n/useTranslation'
import { ColumnsRow } from '@/screens/sensor-import/components/ColumnsRow'
import { PreviewCard } from '@/screens/sensor-import/components/PreviewCard'
import { SensorFields } from '@/screens/sensor-import/components/SensorFields'
import { SkippedRows } from '@/screens/sensor-import/components/SkippedRows'
import { FileStep } from '@/screens/sensor-import/components/Step'
import type { Answering } from '@/screens/sensor-import/useFileReading'
import { useIsGone } from '@/screens/sensor-import/useIsGone'
import { importSensorLog } from '@/services/sensors/import-sensor-log'
import { notifyDone } from '@/utils/notify'

interface Props extends Answering {
  grow: Grow
  preview: SensorPreview
  readings: PreviewSensor
  logs: readonly SensorLog[]
  /** What the grower changed before the file was read again. */
  edits: Partial<SensorDraft>
  onEdits: (edits: Partial<SensorDraft>) => void
  onClose: () => void
}

export function PreviewStep({
  grow,
  preview,
  readings,
  logs,
  edits,
  onEdits,
  onClose,
  answers,
  onAnswer,
}: Props) {
  const { t } = useTranslation()
  // As they were before this import, which would otherwise take its own name.
  const [{ imports, sensors }] = useState(useSensorImports(grow.id))
  const { plants } = useOutline()
  const [isCharted] = useState(() =>
    meetsAPlant(readings.hours, grow.id, plants)
  )
  const isGone = useIsGone()
  const [share, setShare] = useState(0)
  const rows = t('sensor.rows', { count: readings.total.rows })
  const [suggested] = useState(() =>
    sensorDraftOf(
      readings.name,
      identityOf(readings, imports, logs),
      grow,
      sensors
    )
  )
  const form = useForm({
    initial: (): SensorDraft => ({ ...suggested, ...edits }),
    read: (draft) => readSensorDraft(draft, sensors),
    save: (sensor) =>
      importSensorLog(
        preview,
        readings,
        { ...sensor, growId: grow.id },
        isGone,
        (done) => setShare(round(done, 2))
      ),
    onSaved: (isStored) => {
      if (!isStored) return
      onClose()
      notifyDone(t('sensor.imported', { rows }))
    },
  })
  const isSlow = useSettled(form.isSaving, GRACE_MS)

  if (form.isSaving && isSlow)
    return (
      <FileStep fileName={preview.fileName} onClose={onClose}>
        <Notice
          icon="hourglass-top"
          title={t('sensor.importing')}
          message={rows}
        >
          <ProgressBar label={t('sensor.importing')} value={share} />
        </Notice>
      </FileStep>
    )

  return (
    <FormScreen
      form={form}
      title={t('sensor.title')}
      subtitle={preview.fileName}
      submitLabel={t('sensor.import')}
    >
      <PreviewCard readings={readings} leafOffsetC={preview.leafOffsetC} />
      {!isCharted && <Aside text={t('sensor.preview.noPlant')} />}
      <SensorFields form={form} known={sensors} writtenName={readings.name} />
      <SkippedRows skipped={preview.skipped} />
      <ColumnsRow
        answers={answers}
        onAnswer={(more) => {
          const changed = Object.entries(form.draft).filter(
            ([key, value]) => value !== suggested[key as keyof SensorDraft]
          )
          onEdits(Object.fromEntries(changed))
          onAnswer(more)
        }}
        columns={preview.columns}
        assumedUnit={readings.unitFrom === 'file' ? undefined : readings.unit}
      />
    </FormScreen>
  )
}
