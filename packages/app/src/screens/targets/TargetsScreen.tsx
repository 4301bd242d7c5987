import { GrowingPhase } from '@fanleaf/shared/plant/schema'
import { DEFAULT_TARGETS } from '@fanleaf/shared/target/defaults'
import {
  readTargetsDraft,
  type TargetsDraft,
  targetsDraftOf,
} from '@fanleaf/shared/target/draft'
import { targetKey } from '@fanleaf/shared/target/schema'
import { useState } from 'react'
import { FormScreen } from '@/components/layout/Forms'
import { Button } from '@/components/ui/Button'
import { Aside } from '@/components/ui/Notice'
import { SegmentedTabs } from '@/components/ui/SegmentedTabs'
import { useOutline } from '@/hooks/useOutline'
import { useScreenForm } from '@/hooks/useScreenForm'
import { useTranslation } from '@/i18n/useTranslation'
import { TargetFields } from '@/screens/targets/components/TargetFields'
import { saveTargets } from '@/services/targets/save-targets'
import { goBack } from '@/utils/go-back'
import { notifyDone } from '@/utils/notify'

export function TargetsScreen() {
  const { t } = useTranslation()
  const { targets, settings } = useOutline()
  const [phase, setPhase] = useState<GrowingPhase>('seedling')
  const ofPhase = (wanted: GrowingPhase) =>
    targets.filter((target) => target.phase === wanted)
  const form = useScreenForm({
    initial: () => targetsDraftOf(targets),
    read: (draft: TargetsDraft) => readTargetsDraft(draft, targets, settings),
    save: saveTargets,
    onSaved: () => {
      goBack()
      notifyDone(t('settings.targets.saved'))
    },
  })

  // A mistake under another phase would stop the save unseen.
  const submit = () => {
    const isFaulty = (tab: GrowingPhase) =>
      !readTargetsDraft(form.draft, ofPhase(tab), settings).value
    setPhase([phase, ...GrowingPhase.literals].find(isFaulty) ?? phase)
    form.submit()
  }

  const reset = () => {
    form.patch(targetsDraftOf(DEFAULT_TARGETS))
    notifyDone(t('settings.targets.resetDone'))
  }

  return (
    <FormScreen form={{ ...form, submit }} title={t('settings.targets.title')}>
      <SegmentedTabs
        options={GrowingPhase.literals}
        value={phase}
        onChange={setPhase}
        labelOf={(tab) => t(`terms.phase.${tab}`)}
      />
      <Aside text={t('settings.targets.explanation')} />
      {ofPhase(phase).map((target) => (
        <TargetFields key={targetKey(target)} form={form} target={target} />
      ))}
      <Button
        variant="outlined"
        icon="restart-alt"
        label={t('settings.targets.reset')}
        onPress={reset}
      />
    </FormScreen>
  )
}
