import { Settings } from '@fanleaf/shared/settings/schema'
import type { Units } from '@fanleaf/shared/units/schema'
import { ChoiceField } from '@/components/ui/ChoiceChips'
import { useCommand } from '@/hooks/useCommand'
import { useOutline } from '@/hooks/useOutline'
import { useTranslation } from '@/i18n/useTranslation'
import { changeSettings } from '@/services/settings/change-settings'

type Name = 'theme' | 'language' | keyof Units

/** One setting with a few choices, saved as it is tapped. */
export function Preference({ name }: { name: Name }) {
  const { t } = useTranslation()
  const { settings } = useOutline()
  const { mutate } = useCommand(changeSettings)
  return (
    <ChoiceField<Settings[Name]>
      label={t(`settings.preference.${name}`)}
      options={Settings.fields[name].literals}
      labelOf={(option) => t(`settings.option.${option}`)}
      value={settings[name]}
      onChange={(option) => mutate({ [name]: option })}
    />
  )
}
