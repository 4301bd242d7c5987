import { Header } from '@/components/layout/Headers'
import { Loaded } from '@/components/layout/Loaded'
import { Footer, Screen, ScreenScroll } from '@/components/layout/Screen'
import { Button } from '@/components/ui/Button'
import { Aside, Notice } from '@/components/ui/Notice'
import { Fact, Group } from '@/components/ui/Rows'
import { queryKeys } from '@/hooks/query-keys'
import { useCommand } from '@/hooks/useCommand'
import { useRead } from '@/hooks/useRead'
import { useTranslation } from '@/i18n/useTranslation'
import { listDamage } from '@/services/recovery/list-damage'
import { mendDiary } from '@/services/recovery/mend-diary'
import { goBack } from '@/utils/go-back'
import { notifyDone } from '@/utils/notify'

export function RepairScreen() {
  const { t } = useTranslation()
  const damage = useRead(queryKeys.damage, listDamage)
  const mend = useCommand(() => mendDiary, {
    onDone: () => notifyDone(t('recovery.repair.done')),
  })

  return (
    <Screen>
      <Header title={t('recovery.repair.title')} />
      <Loaded query={damage}>
        {({ plants, imports }) =>
          plants.length + imports.length === 0 ? (
            <ScreenScroll>
              <Notice
                icon="check"
                title={t('recovery.repair.sound')}
                message={t('recovery.repair.soundMessage')}
              >
                <Button label={t('common.done')} onPress={goBack} />
              </Notice>
            </ScreenScroll>
          ) : (
            <>
              <ScreenScroll>
                <Group title={t('recovery.repair.damaged')}>
                  {plants.map(({ id, name, kept, total }) => (
                    <Fact
                      key={id}
                      icon="eco"
                      label={name}
                      detail={t('recovery.repair.entries', { kept, total })}
                    />
                  ))}
                  {imports.map(({ id, name, kept }) => (
                    <Fact
                      key={id}
                      icon="sensors"
                      label={name}
                      detail={t('recovery.repair.hours', { kept })}
                    />
                  ))}
                </Group>
                <Aside text={t('recovery.repair.explanation')} />
              </ScreenScroll>
              <Footer>
                <Button
                  label={t('recovery.repair.action')}
                  disabled={mend.isPending}
                  onPress={() => mend.mutate(undefined)}
                />
              </Footer>
            </>
          )
        }
      </Loaded>
    </Screen>
  )
}
