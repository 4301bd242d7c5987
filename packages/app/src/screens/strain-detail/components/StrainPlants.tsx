import { compareDays } from '@fanleaf/shared/calendar/day'
import { PlantCard } from '@/components/plant/PlantCard'
import { Disclosure } from '@/components/ui/Disclosure'
import { SectionTitle } from '@/components/ui/Rows'
import { useOutline } from '@/hooks/useOutline'
import { usePlantReport } from '@/hooks/usePlantReports'
import { useTranslation } from '@/i18n/useTranslation'

const SHOWN_AT_FIRST = 5

export function StrainPlants({ strainId }: { strainId: string }) {
  const { t } = useTranslation()
  const cards = useOutline()
    .plants.filter((plant) => plant.strainId === strainId)
    .sort((a, b) => compareDays(b.germinationDate, a.germinationDate))
    .map(({ id }) => <LinkedPlant key={id} id={id} />)
  const older = cards.slice(SHOWN_AT_FIRST)

  if (cards.length === 0) return null
  return (
    <>
      <SectionTitle title={t('strain.plants.title')} />
      {cards.slice(0, SHOWN_AT_FIRST)}
      {older.length > 0 && (
        <Disclosure
          isInUse={false}
          label={t('strain.plants.older', { count: older.length })}
        >
          {older}
        </Disclosure>
      )}
    </>
  )
}

function LinkedPlant({ id }: { id: string }) {
  const report = usePlantReport(id)
  return report && <PlantCard report={report} />
}
