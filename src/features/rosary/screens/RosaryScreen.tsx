// TODO: not yet written.
export function RosaryScreen() {
  return null;
}
