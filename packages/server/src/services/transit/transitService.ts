export function createTransitService(_dependencies: object) {
  return {};
}
