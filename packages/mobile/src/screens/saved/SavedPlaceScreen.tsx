export function SavedPlaceScreen() {
  return null;
}
