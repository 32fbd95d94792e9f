export function SavedPlacesScreen() {
  return null;
}
