/** Every query key. A finished command refreshes all that lie under `diary`. */
export const queryKeys = {
  catalogue: ['strains', 'catalogue'] as const,
  typoIndex: ['strains', 'typoIndex'] as const,
  launch: ['launch'] as const,
  toasts: ['toasts'] as const,
  diary: ['diary'] as const,
  pendingUndo: ['diary', 'pendingUndo'] as const,
  damage: ['diary', 'damage'] as const,
  foundPhotos: ['diary', 'foundPhotos'] as const,
  outline: ['diary', 'outline'] as const,
  entries: (plantId: string, filter: string) =>
    ['diary', 'entries', plantId, filter] as const,
  editedEntries: (after?: number) => ['diary', 'editedEntries', after] as const,
  runs: (plantIds: readonly string[]) => ['diary', 'runs', plantIds] as const,
  photos: (plantId: string) => ['diary', 'photos', plantId] as const,
  photoUri: (folder: string, name: string) =>
    ['diary', 'photoUri', folder, name] as const,
  recentEntries: (growId: string) =>
    ['diary', 'recentEntries', growId] as const,
  sensedRuns: (plantIds: readonly string[]) =>
    ['diary', 'sensedRuns', plantIds] as const,
  growReadings: (growId: string) => ['diary', 'growReadings', growId] as const,
  sensorLogs: (growId: string) => ['diary', 'sensorLogs', growId] as const,
  plantRecords: (plantId: string) =>
    ['diary', 'plantRecords', plantId] as const,
}
