export function EnterCodeScreen() {
  return null;
}
