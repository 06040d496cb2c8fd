// TODO: not yet written.
export function MassScreen() {
  return null;
}
