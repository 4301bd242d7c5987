import { useQuery } from '@tanstack/react-query'
import type { showToast as show } from '@/components/ui/toast/show-toast'
import { queryKeys } from '@/hooks/query-keys'

// Toasts bring Reanimated, a megabyte that the first screen needn't wait for.
const load = () =>
  Promise.all([
    import('@/components/ui/toast/Toasts'),
    import('@/components/ui/toast/show-toast'),
  ]).then(([{ Toasts }, { showToast }]) => ({ Toasts, showToast }))

export function Toasts() {
  const { data } = useQuery({ queryKey: queryKeys.toasts, queryFn: load })
  return data && <data.Toasts />
}

export const showToast: typeof show = async (...toast) =>
  (await load()).showToast(...toast)
