export function RequestCodeScreen() {
  return null;
}
