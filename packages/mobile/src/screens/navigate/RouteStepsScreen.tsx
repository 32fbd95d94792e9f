export function RouteStepsScreen() {
  return null;
}
