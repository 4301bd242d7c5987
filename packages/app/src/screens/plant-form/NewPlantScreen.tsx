import { GrowFromRoute } from '@/components/layout/FromRoute'
import { PlantForm } from '@/screens/plant-form/components/PlantForm'

export function NewPlantScreen() {
  return <GrowFromRoute>{(grow) => <PlantForm grow={grow} />}</GrowFromRoute>
}
