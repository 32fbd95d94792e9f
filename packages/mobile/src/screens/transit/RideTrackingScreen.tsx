export function RideTrackingScreen() {
  return null;
}
