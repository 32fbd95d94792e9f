export function createAccountServices(_dependencies: object) {
  return {};
}
