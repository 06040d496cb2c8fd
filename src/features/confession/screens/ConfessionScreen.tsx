// TODO: not yet written.
export function ConfessionScreen() {
  return null;
}
