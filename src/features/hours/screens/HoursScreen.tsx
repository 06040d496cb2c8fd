// TODO: not yet written.
export function HoursScreen() {
  return null;
}
