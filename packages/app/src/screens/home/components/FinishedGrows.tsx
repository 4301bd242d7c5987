import type { FinishedGrow } from '@fanleaf/shared/run/finished'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { SectionTitle } from '@/components/ui/Rows'
import { useTranslation } from '@/i18n/useTranslation'
import { FinishedCard } from '@/screens/home/components/FinishedCard'

const STEP = 12

/** Shows only the latest until asked for more. */
export function FinishedGrows({
  finished,
}: {
  finished: readonly FinishedGrow[]
}) {
  const { t } = useTranslation()
  const [count, setCount] = useState(1)
  const title = t('run.finished.title')

  return (
    <View role="group" aria-label={title} className="gap-3">
      <SectionTitle title={title} />
      {finished.slice(0, count).map((past) => (
        <FinishedCard key={past.grow.id} {...past} />
      ))}
      {finished.length > count && (
        <Button
          isCompact
          variant="tinted"
          icon="expand-more"
          label={t('run.finished.earlier', { count: finished.length - count })}
          className="self-center"
          onPress={() => setCount(count + STEP)}
        />
      )}
    </View>
  )
}
