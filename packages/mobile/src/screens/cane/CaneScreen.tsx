export function CaneScreen() {
  return null;
}
