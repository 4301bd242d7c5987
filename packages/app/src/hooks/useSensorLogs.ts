import { queryKeys } from '@/hooks/query-keys'
import { useRead } from '@/hooks/useRead'
import { listSensorLogs } from '@/services/sensors/list-sensor-logs'

/** A grow's merged sensor hours, one log per sensor. */
export const useSensorLogs = (growId: string) =>
  useRead(queryKeys.sensorLogs(growId), listSensorLogs(growId))
