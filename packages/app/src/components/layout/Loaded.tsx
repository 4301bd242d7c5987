import type { UseQueryResult } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { COLUMN, ScreenScroll } from '@/components/layout/Screen'
import { Appear } from '@/components/ui/Appear'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { useSettled } from '@/hooks/useSettled'
import { useTranslation } from '@/i18n/useTranslation'
import { cx } from '@/utils/join'

/** How long a passing state stays blank before it shows. */
export const GRACE_MS = 300

function Skeleton({ rowHeight }: { rowHeight: number }) {
  const { t } = useTranslation()
  if (!useSettled(true, GRACE_MS)) return null
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className={cx(COLUMN, 'gap-3 pt-3')}
    >
      {[1, 2, 3].map((row) => (
        <View
          key={row}
          className="rounded-card bg-tint"
          style={{ height: rowHeight }}
        />
      ))}
    </View>
  )
}

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError' | 'refetch'>
  /** The height of the cards that the skeleton stands in for. */
  rowHeight?: number
  children: (data: Data) => ReactNode
}

/** Fills the space with a query's content, its skeleton, or its error. */
export function Loaded<Data>({ query, rowHeight = 80, children }: Props<Data>) {
  const { t } = useTranslation()
  if (query.data !== undefined)
    return <Appear className="flex-1">{children(query.data)}</Appear>
  return (
    <View className="flex-1">
      {query.isError ? (
        <ScreenScroll>
          <Notice
            icon="error-outline"
            title={t('shell.unreadablePart.title')}
            message={t('shell.unreadablePart.message')}
          >
            <Button
              label={t('common.tryAgain')}
              onPress={() => void query.refetch()}
            />
            <Button
              variant="outlined"
              label={t('recovery.repair.title')}
              onPress={() => router.navigate('/repair')}
            />
          </Notice>
        </ScreenScroll>
      ) : (
        <Skeleton rowHeight={rowHeight} />
      )}
    </View>
  )
}
