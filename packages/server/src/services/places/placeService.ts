export function createPlaceService(_dependencies: object) {
  return {};
}
