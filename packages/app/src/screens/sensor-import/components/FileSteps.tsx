import type { FileSource } from '@fanleaf/shared/common/file-source'
import type { Grow } from '@fanleaf/shared/grow/schema'
import type { SensorDraft } from '@fanleaf/shared/sensor/draft'
import { useState } from 'react'
import { Loaded } from '@/components/layout/Loaded'
import { Notice } from '@/components/ui/Notice'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { useSensorLogs } from '@/hooks/useSensorLogs'
import { withSymbol } from '@/i18n/number-formats'
import { useTranslation } from '@/i18n/useTranslation'
import { PreviewStep } from '@/screens/sensor-import/components/PreviewStep'
import {
  FileQuestion,
  SensorQuestion,
} from '@/screens/sensor-import/components/Questions'
import { RefusalNotice } from '@/screens/sensor-import/components/RefusalNotice'
import { FileStep } from '@/screens/sensor-import/components/Step'
import { useFileReading } from '@/screens/sensor-import/useFileReading'

interface Props {
  grow: Grow
  file: FileSource
  onPick: () => void
  onClose: () => void
}

/** Takes a picked file through its open questions to the preview. */
export function FileSteps({ grow, file, onPick, onClose }: Props) {
  const { t } = useTranslation()
  const logs = useSensorLogs(grow.id)
  const { outcome, share, ...answering } = useFileReading(
    file,
    grow.leafOffsetC
  )
  const [chosen, choose] = useState<string>()
  const [edits, setEdits] = useState<Partial<SensorDraft>>({})

  const preview = outcome?._tag === 'SensorPreview' ? outcome : undefined
  const readings = preview?.sensors.find(
    ({ name }, _, all) => all.length === 1 || name === chosen
  )
  if (preview && readings && logs.data)
    return (
      <PreviewStep
        {...answering}
        grow={grow}
        preview={preview}
        readings={readings}
        logs={logs.data}
        edits={edits}
        onEdits={setEdits}
        onClose={onClose}
      />
    )

  function content() {
    switch (outcome?._tag) {
      case undefined:
        return (
          <Notice
            icon="sensors"
            title={t('sensor.reading')}
            message={withSymbol(Math.round(share * 100), '%')}
          >
            <ProgressBar label={t('sensor.reading')} value={share} />
          </Notice>
        )
      case 'SensorFileRefused':
        return (
          <RefusalNotice
            {...answering}
            refusal={outcome.refusal}
            onPick={onPick}
          />
        )
      case 'SensorQuestions':
        return outcome.questions
          .slice(0, 1)
          .map((question) => (
            <FileQuestion
              key={question.code}
              question={question}
              onAnswer={answering.onAnswer}
            />
          ))
      case 'SensorPreview':
        return readings ? (
          <Loaded query={logs}>{() => null}</Loaded>
        ) : (
          <SensorQuestion sensors={outcome.sensors} onChoose={choose} />
        )
    }
  }

  return (
    <FileStep fileName={file.name} onClose={onClose}>
      {content()}
    </FileStep>
  )
}
