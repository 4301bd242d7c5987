import { useEffect, useRef, useState } from 'react'
import { useRun } from '@/contexts/ServicesContext'
import { useTranslation } from '@/i18n/useTranslation'
import { useIsGone } from '@/screens/sensor-import/useIsGone'
import { FileExchange, type PickedFile } from '@/services/files/file-exchange'
import { notifyFailed } from '@/utils/notify'

const release = (file: PickedFile | undefined) =>
  void file?.release().catch(() => undefined)

/** Holds the picked file until it is closed or replaced, or the screen goes. */
export function usePickedFile() {
  const { t } = useTranslation()
  const run = useRun()
  const isGone = useIsGone()
  const isPicking = useRef(false)
  const [picked, setPicked] = useState<{ file: PickedFile; turn: number }>()

  useEffect(() => () => release(picked?.file), [picked])

  async function pick() {
    if (isPicking.current) return
    isPicking.current = true
    const file = await run(FileExchange.use((files) => files.pick)).catch(
      () => void notifyFailed(t('sensor.refusal.unreadable'))
    )
    isPicking.current = false
    if (isGone()) release(file)
    else if (file) setPicked((old) => ({ file, turn: (old?.turn ?? 0) + 1 }))
  }

  return { picked, pick, close: () => setPicked(undefined) }
}
