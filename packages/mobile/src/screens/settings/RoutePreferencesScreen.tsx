export function RoutePreferencesScreen() {
  return null;
}
