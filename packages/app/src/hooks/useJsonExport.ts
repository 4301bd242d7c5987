import { useExport } from '@/hooks/useExport'
import { useTranslation } from '@/i18n/useTranslation'
import { exportJson } from '@/services/backup/export-json'

export function useJsonExport() {
  const { t } = useTranslation()
  return useExport(() => exportJson, t('settings.export.done'))
}
