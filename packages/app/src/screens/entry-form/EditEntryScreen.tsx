import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { entryDraftOf } from '@fanleaf/shared/entry/draft'
import type { Entry } from '@fanleaf/shared/entry/schema'
import { isRunning } from '@fanleaf/shared/plant/history'
import { useLocalSearchParams } from 'expo-router'
import { PlantFromRoute } from '@/components/layout/FromRoute'
import { Loaded } from '@/components/layout/Loaded'
import { NotFound } from '@/components/layout/NotFound'
import { IconButton } from '@/components/ui/IconButton'
import { useDeletion } from '@/hooks/useDeletion'
import { useEntries } from '@/hooks/useEntries'
import { useUndo } from '@/hooks/useUndo'
import { useTranslation } from '@/i18n/useTranslation'
import { ClosedEntry } from '@/screens/entry-form/components/ClosedEntry'
import { EntryForm } from '@/screens/entry-form/components/EntryForm'
import { deleteEntries } from '@/services/entries/delete-entries'
import { revertEntries } from '@/services/entries/revert-entries'
import { goBack } from '@/utils/go-back'

export function EditEntryScreen() {
  return (
    <PlantFromRoute>{(report) => <EditEntry report={report} />}</PlantFromRoute>
  )
}

function EditEntry({ report }: { report: PlantReport }) {
  const { entryId } = useLocalSearchParams<{ entryId: string }>()
  const entries = useEntries(report.plant.id)

  return (
    <Loaded query={entries}>
      {(all) => {
        const entry = all.find(({ id }) => id === entryId)
        if (!entry) return <NotFound />
        if (!isRunning(report.plant))
          return <ClosedEntry report={report} entry={entry} />
        return (
          <EntryForm
            key={entry.id}
            grow={report.grow}
            plants={[report.plant]}
            original={entry}
            initial={() => entryDraftOf(entry)}
            onSaved={goBack}
            action={<DeleteButton report={report} entry={entry} />}
          />
        )
      }}
    </Loaded>
  )
}

function DeleteButton({
  report,
  entry,
}: {
  report: PlantReport
  entry: Entry
}) {
  const { t } = useTranslation()
  const offerUndo = useUndo(revertEntries)
  const askToDelete = useDeletion(deleteEntries, ({ entries, makeFinal }) => {
    goBack()
    offerUndo(t('entry.deleted'), { before: entries, after: [] }, makeFinal)
  })
  const question = {
    title: t('entry.deleteTitle'),
    message: t('entry.deleteMessage', { name: report.plant.name }),
  }
  return (
    <IconButton
      icon="delete-outline"
      label={t('entry.delete')}
      onPress={() => askToDelete([entry], question)}
    />
  )
}
