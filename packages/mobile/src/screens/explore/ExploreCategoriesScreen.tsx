export function ExploreCategoriesScreen() {
  return null;
}
