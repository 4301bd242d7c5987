import { queryKeys } from '@/hooks/query-keys'
import { useRead } from '@/hooks/useRead'
import { readPlantRecords } from '@/services/charts/read-plant-records'

/** A plant's entries, with the sensor logs of every grow that it has stood in. */
export const usePlantRecords = (plantId: string) =>
  useRead(queryKeys.plantRecords(plantId), readPlantRecords(plantId))
