export function createSyncService(_dependencies: object) {
  return {};
}
