import { useTranslation } from 'react-i18next'
import { useExport } from '@/hooks/useExport'
import { exportJson } from '@/services/backup/export-json'

export function useJsonExport() {
  const { t } = useTranslation()
  return useExport(() => exportJson, t('settings.export.done'))
}
