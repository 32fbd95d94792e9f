export function createRoutingService(_dependencies: object) {
  return {};
}
