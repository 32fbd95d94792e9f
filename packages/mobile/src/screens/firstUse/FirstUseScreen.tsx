export function FirstUseScreen() {
  return null;
}
