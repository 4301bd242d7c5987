import type { ReactNode } from 'react'
import { Header } from '@/components/layout/Headers'
import { Footer, Screen, ScreenScroll } from '@/components/layout/Screen'
import { Button } from '@/components/ui/Button'
import { useTranslation } from '@/i18n/useTranslation'

interface Props {
  subtitle: string
  footer: ReactNode
  children: ReactNode
}

export function Step({ subtitle, footer, children }: Props) {
  const { t } = useTranslation()
  return (
    <Screen>
      <Header title={t('sensor.title')} subtitle={subtitle} />
      <ScreenScroll>{children}</ScreenScroll>
      <Footer>{footer}</Footer>
    </Screen>
  )
}

interface FileStepProps {
  fileName: string
  onClose: () => void
}

/** A step about an open file, which Cancel puts away. */
export function FileStep({
  fileName,
  onClose,
  children,
}: FileStepProps & Pick<Props, 'children'>) {
  const { t } = useTranslation()
  return (
    <Step
      subtitle={fileName}
      footer={
        <Button
          variant="outlined"
          label={t('common.cancel')}
          onPress={onClose}
        />
      }
    >
      {children}
    </Step>
  )
}
