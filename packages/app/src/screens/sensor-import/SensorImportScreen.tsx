import type { Grow } from '@fanleaf/shared/grow/schema'
import { usePreventRemove } from 'expo-router'
import { GrowFromRoute } from '@/components/layout/FromRoute'
import { FileSteps } from '@/screens/sensor-import/components/FileSteps'
import { StartStep } from '@/screens/sensor-import/components/StartStep'
import { usePickedFile } from '@/screens/sensor-import/usePickedFile'

export function SensorImportScreen() {
  return <GrowFromRoute>{(grow) => <SensorImport grow={grow} />}</GrowFromRoute>
}

function SensorImport({ grow }: { grow: Grow }) {
  const { picked, pick, close } = usePickedFile()
  // Back first puts the file away.
  usePreventRemove(picked !== undefined, close)

  return picked ? (
    <FileSteps
      key={picked.turn}
      grow={grow}
      file={picked.file}
      onPick={pick}
      onClose={close}
    />
  ) : (
    <StartStep grow={grow} onPick={pick} />
  )
}
