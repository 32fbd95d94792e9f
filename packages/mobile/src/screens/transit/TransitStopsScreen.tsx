export function TransitStopsScreen() {
  return null;
}
