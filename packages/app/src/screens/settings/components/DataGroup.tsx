import { contentsOf } from '@fanleaf/shared/diary/contents'
import { useTranslation } from 'react-i18next'
import { Group, Row } from '@/components/ui/Rows'
import { useDeletion } from '@/hooks/useDeletion'
import { useJsonExport } from '@/hooks/useJsonExport'
import { useOutline } from '@/hooks/useOutline'
import { deleteAllData } from '@/services/settings/delete-all-data'
import { spoken } from '@/utils/join'

export function DataGroup() {
  const { t } = useTranslation()
  const outline = useOutline()
  const exportBackup = useJsonExport()
  const ask = useDeletion(() => deleteAllData)

  const askToErase = () => {
    const { entries, photos } = contentsOf(outline, outline.plants)
    const contents = spoken(
      t('terms.grows', { count: outline.grows.length }),
      t('terms.plants', { count: outline.plants.length }),
      t('terms.entries', { count: entries }),
      t('terms.photos', { count: photos })
    )
    ask(undefined, {
      title: t('settings.erase.title'),
      message: t('settings.erase.message', { contents }),
    })
  }

  return (
    <Group title={t('settings.data')}>
      <Row
        icon="file-download"
        label={t('settings.export.label')}
        detail={t('settings.export.detail')}
        onPress={exportBackup}
      />
      <Row
        isDestructive
        icon="delete-forever"
        label={t('settings.erase.label')}
        onPress={askToErase}
      />
    </Group>
  )
}
