export function DeparturesScreen() {
  return null;
}
