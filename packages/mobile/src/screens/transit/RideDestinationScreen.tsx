export function RideDestinationScreen() {
  return null;
}
