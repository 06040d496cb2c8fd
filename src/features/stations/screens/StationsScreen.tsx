// TODO: not yet written.
export function StationsScreen() {
  return null;
}
