import { useEffect, useState } from 'react'
import { SearchField } from '@/components/ui/SearchField'
import { useSettled } from '@/hooks/useSettled'
import { useTranslation } from '@/i18n/useTranslation'

/** Keeps the text to itself, so that a keystroke doesn't wait for the list. */
export function DiarySearch({
  onSearch,
}: {
  onSearch: (query: string) => void
}) {
  const { t } = useTranslation()
  const [typed, setTyped] = useState('')
  const query = useSettled(typed.trim(), 0) ?? ''
  useEffect(() => {
    onSearch(query)
  }, [onSearch, query])

  return (
    <SearchField
      label={t('logging.search.label')}
      placeholder={t('logging.search.placeholder')}
      clearLabel={t('logging.search.clear')}
      value={typed}
      onChange={setTyped}
    />
  )
}
