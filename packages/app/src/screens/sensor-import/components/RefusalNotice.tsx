import type { Refusal } from '@fanleaf/shared/sensor/errors'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { refusalText } from '@/i18n/sensor-words'
import { useTranslation } from '@/i18n/useTranslation'
import { ColumnsRow } from '@/screens/sensor-import/components/ColumnsRow'
import { SkippedRows } from '@/screens/sensor-import/components/SkippedRows'
import type { Answering } from '@/screens/sensor-import/useFileReading'

interface Props extends Answering {
  refusal: Refusal
  onPick: () => void
}

export function RefusalNotice({ refusal, onPick, ...answering }: Props) {
  const { t } = useTranslation()
  return (
    <>
      <Notice
        icon="error-outline"
        title={t('sensor.refusal.title')}
        message={refusalText(t, refusal)}
      >
        <Button label={t('sensor.chooseAnother')} onPress={onPick} />
      </Notice>
      {'columns' in refusal && refusal.columns.length > 1 && (
        <ColumnsRow {...answering} columns={refusal.columns} />
      )}
      {'skipped' in refusal && <SkippedRows skipped={refusal.skipped} />}
    </>
  )
}
