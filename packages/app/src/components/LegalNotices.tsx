import { Fact, Group } from '@/components/ui/Rows'
import { useTranslation } from '@/i18n/useTranslation'

const NOTICES = [
  { key: 'private', icon: 'lock' },
  { key: 'legal', icon: 'gavel' },
  { key: 'orientation', icon: 'info' },
] as const

export function LegalNotices() {
  const { t } = useTranslation()
  return (
    <Group>
      {NOTICES.map(({ key, icon }) => (
        <Fact
          key={key}
          icon={icon}
          label={t(`gate.${key}.title`)}
          detail={t(`gate.${key}.text`)}
        />
      ))}
    </Group>
  )
}
