import { photoNamesOf } from '@fanleaf/shared/backup/format'
import type { RestorePlan } from '@fanleaf/shared/backup/plan'
import { type Lists, STAMPED_LISTS } from '@fanleaf/shared/backup/records'
import { Fact, Group } from '@/components/ui/Rows'
import { useTranslation } from '@/i18n/useTranslation'
import { dotted, spoken } from '@/utils/join'

const KINDS = [
  { kind: 'added', icon: 'add' },
  { kind: 'changed', icon: 'edit' },
  { kind: 'removed', icon: 'remove' },
] as const

const MAX_NAMES = 5

interface Props {
  plan: RestorePlan
  newPhotoCount: number
}

export function RestoreChanges({ plan, newPhotoCount }: Props) {
  const { t } = useTranslation()

  const describe = (lists: Lists, photoCount: number) => {
    const { grows, plants, entries } = lists
    const names = spoken(
      ...grows.slice(0, MAX_NAMES).map(({ name }) => name),
      grows.length > MAX_NAMES && '…'
    )
    const others = STAMPED_LISTS.filter(
      (name) => name !== 'grows' && name !== 'plants' && name !== 'entries'
    ).filter((name) => lists[name].length > 0)
    return dotted(
      names && `${t('terms.grows', { count: grows.length })} (${names})`,
      plants.length > 0 && t('terms.plants', { count: plants.length }),
      entries.length > 0 && t('terms.entries', { count: entries.length }),
      photoCount > 0 && t('terms.photos', { count: photoCount }),
      ...others.map((name) =>
        t(`backup.count.${name}`, { count: lists[name].length })
      )
    )
  }
  const photoCounts = {
    added: newPhotoCount,
    changed: 0,
    removed: photoNamesOf(plan.removed.entries).length,
  }
  const changes = KINDS.map((row) => ({
    ...row,
    detail: describe(plan[row.kind], photoCounts[row.kind]),
  })).filter(({ detail }) => detail)

  return (
    <Group>
      {changes.map(({ kind, icon, detail }) => (
        <Fact
          key={kind}
          icon={icon}
          label={t(`backup.restore.${kind}`)}
          detail={detail}
          isDestructive={kind === 'removed'}
        />
      ))}
      {changes.length === 0 && (
        <Fact icon="check" label={t('backup.restore.nothingNew')} />
      )}
      {plan.changesSettings && (
        <Fact
          icon="settings"
          label={t('backup.restore.settings')}
          detail={t('backup.restore.settingsDetail')}
        />
      )}
    </Group>
  )
}
