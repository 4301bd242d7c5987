import { useLocalSearchParams } from 'expo-router'
import { Header } from '@/components/layout/Headers'
import { Loaded } from '@/components/layout/Loaded'
import { NotFound } from '@/components/layout/NotFound'
import { Screen, ScreenScroll } from '@/components/layout/Screen'
import { FavoriteButton } from '@/components/strain/FavoriteButton'
import { Aside } from '@/components/ui/Notice'
import { useCatalogue } from '@/hooks/useCatalogue'
import { useFavorites } from '@/hooks/useFavorites'
import { useOutline } from '@/hooks/useOutline'
import { useTranslation } from '@/i18n/useTranslation'
import { Opinion } from '@/screens/strain-detail/components/Opinion'
import { OwnResults } from '@/screens/strain-detail/components/OwnResults'
import { OwnStrainActions } from '@/screens/strain-detail/components/OwnStrainActions'
import { StrainFacts } from '@/screens/strain-detail/components/StrainFacts'
import { StrainFigures } from '@/screens/strain-detail/components/StrainFigures'
import { StrainPlants } from '@/screens/strain-detail/components/StrainPlants'

export function StrainDetailScreen() {
  const { t } = useTranslation()
  const { strainId } = useLocalSearchParams<{ strainId: string }>()
  const { ownStrains, strainNotes } = useOutline()
  const catalogue = useCatalogue()
  const favorites = useFavorites()
  const own = ownStrains.find(({ id }) => id === strainId)
  const strain =
    own ?? catalogue.data?.find((one) => one.strain.id === strainId)?.strain
  const opinion = strainNotes.find((note) => note.strainId === strainId)

  if (!strain && catalogue.data) return <NotFound />
  if (!strain)
    return (
      <Screen>
        <Header title={t('strain.link.label')} />
        <Loaded query={catalogue} rowHeight={140}>
          {() => null}
        </Loaded>
      </Screen>
    )

  const names = strain.aliases?.join(', ')
  const disclaimer = t('strain.disclaimer')
  return (
    <Screen>
      <Header
        title={strain.name}
        subtitle={
          own
            ? t('strain.own.mark')
            : names && t('strain.alsoCalled', { names })
        }
        action={<FavoriteButton strain={strain} favorites={favorites} />}
      />
      <ScreenScroll>
        <StrainFigures
          strain={strain}
          isOwn={own !== undefined}
          ownRating={opinion?.rating}
        />
        <Aside
          text={own ? disclaimer : `${t('strain.source')} ${disclaimer}`}
        />
        <StrainFacts strain={strain} />
        <Opinion strain={strain} opinion={opinion} />
        <OwnResults strainId={strain.id} />
        <StrainPlants strainId={strain.id} />
        {own && <OwnStrainActions strain={own} />}
      </ScreenScroll>
    </Screen>
  )
}
