import { DEFAULT_SETTINGS } from '@fanleaf/shared/settings/schema'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useRun } from '@/contexts/ServicesContext'
import { queryKeys } from '@/hooks/query-keys'
import { outlineQuery } from '@/hooks/useOutline'
import { getOutline } from '@/services/diary/get-outline'
import { findTrouble, type Trouble } from '@/services/recovery/find-trouble'
import { onLostToAnotherTab } from '@/services/store/tabs'

/** Opens the diary, or finds out why it can't be shown. */
export function useLaunch() {
  const run = useRun()
  const client = useQueryClient()
  const launch = useQuery({
    queryKey: queryKeys.launch,
    queryFn: async () => {
      const found = await run(findTrouble)
      client.removeQueries({ type: 'inactive' })
      if (!found) client.setQueryData(queryKeys.outline, await run(getOutline))
      return found
    },
  })
  const trouble: Trouble | null | undefined = launch.isError
    ? { reason: 'unavailable', appLock: true }
    : launch.data
  const outline = useQuery({ ...outlineQuery(run), enabled: trouble === null })
  const settings = outline.data?.settings

  useEffect(() => {
    const lost: Trouble = { reason: 'openElsewhere', appLock: false, settings }
    const listening = run(
      onLostToAnotherTab(() => client.setQueryData(queryKeys.launch, lost))
    )
    return () => void listening.then((stop) => stop())
  }, [run, client, settings])

  return {
    isOpened: launch.isFetched,
    trouble,
    // The recovery screen gives out the diary, so it stands behind the lock too.
    settings: trouble
      ? { ...(trouble.settings ?? DEFAULT_SETTINGS), appLock: trouble.appLock }
      : settings,
  }
}

/** Returns what opens the diary anew, and then tells whether that worked. */
export function useRelaunch() {
  const client = useQueryClient()
  return async () => {
    await client.refetchQueries({ queryKey: queryKeys.launch })
    return client.getQueryData(queryKeys.launch) === null
  }
}
