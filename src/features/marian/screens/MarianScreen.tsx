// TODO: not yet written.
export function MarianScreen() {
  return null;
}
