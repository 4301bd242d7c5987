import type { CsvStyle } from '@fanleaf/shared/backup/csv'
import type { Grow } from '@fanleaf/shared/grow/schema'
import type { Plant } from '@fanleaf/shared/plant/schema'
import { useExport } from '@/hooks/useExport'
import { useTranslation } from '@/i18n/useTranslation'
import { exportCsv } from '@/services/backup/export-csv'

export function useCsvMenuItem(subject: Grow | Plant) {
  const { t, language } = useTranslation()
  const style: CsvStyle = {
    ...(language === 'de'
      ? { separator: ';', decimalMark: ',' }
      : { separator: ',', decimalMark: '.' }),
    header: (column) => t(`backup.csv.column.${column}`),
    type: (type) => t(`terms.entryType.${type}`),
    phase: (phase) => t(`terms.phase.${phase}`),
    careKind: (kind) => t(`terms.careKind.${kind}`),
  }
  return {
    icon: 'table-chart' as const,
    label: t('backup.csv.label'),
    onPress: useExport(() => exportCsv(subject, style), t('backup.csv.done')),
  }
}
