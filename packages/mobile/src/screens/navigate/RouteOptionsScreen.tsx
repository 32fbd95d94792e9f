export function RouteOptionsScreen() {
  return null;
}
