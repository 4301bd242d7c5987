import { matcherFor, searchable } from '@fanleaf/shared/common/word-search'
import type { Plant } from '@fanleaf/shared/plant/schema'
import { rivalsOf } from '@fanleaf/shared/run/comparison'
import { router } from 'expo-router'
import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { PlantFromRoute } from '@/components/layout/FromRoute'
import { Header } from '@/components/layout/Headers'
import { COLUMN, DockSpace, Screen } from '@/components/layout/Screen'
import { Card } from '@/components/ui/Card'
import { List } from '@/components/ui/List'
import { Notice } from '@/components/ui/Notice'
import { Row } from '@/components/ui/Rows'
import { TextField } from '@/components/ui/TextField'
import { useOutline } from '@/hooks/useOutline'
import { useFormat } from '@/i18n/LocaleContext'
import { outcomeText } from '@/i18n/usePlantWords'
import { useTranslation } from '@/i18n/useTranslation'
import { cx, dotted } from '@/utils/join'

/** A list this short needs no search. */
const FEW = 7

export function RivalPickerScreen() {
  return (
    <PlantFromRoute>{({ plant }) => <Picker plant={plant} />}</PlantFromRoute>
  )
}

function Picker({ plant }: { plant: Plant }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { plants, grows } = useOutline()
  const [query, setQuery] = useState('')
  const rivals = useMemo(() => {
    const growNames = new Map(grows.map(({ id, name }) => [id, name]))
    return rivalsOf(plant, plants).map((rival) => ({
      rival,
      origin: dotted(rival.strainName, growNames.get(rival.growId)),
    }))
  }, [plant, plants, grows])
  const isMatch = matcherFor(query)
  const matches = rivals.filter(({ rival, origin }) =>
    isMatch(searchable(`${rival.name} ${origin}`))
  )
  const why = rivals.length > 0 ? 'noMatch' : 'alone'

  return (
    <Screen>
      <Header title={t('run.compare.pick', { name: plant.name })} />
      {rivals.length > FEW && (
        <TextField
          label={t('run.compare.search')}
          autoCorrect={false}
          className={cx(COLUMN, 'pb-3')}
          value={query}
          onChange={setQuery}
        />
      )}
      <List
        data={matches}
        keyExtractor={({ rival }) => rival.id}
        ListFooterComponent={DockSpace}
        ListEmptyComponent={
          <Notice
            icon="compare-arrows"
            title={t(`run.compare.${why}.title`)}
            message={t(`run.compare.${why}.message`)}
          />
        }
        renderItem={({ item: { rival, origin } }) => (
          <View className={cx(COLUMN, 'pb-3')}>
            <Card>
              <Row
                icon={rival.ended ? 'block' : 'eco'}
                label={rival.name}
                detail={dotted(
                  origin,
                  outcomeText(t, format, rival) ??
                    t(`terms.phase.${rival.phase}`)
                )}
                onPress={() =>
                  router.navigate(`/compare/${plant.id}/${rival.id}`)
                }
              />
            </Card>
          </View>
        )}
      />
    </Screen>
  )
}
