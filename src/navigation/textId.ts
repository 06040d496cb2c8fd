import { SECTIONS, type Section } from './routes';

/** A text's id is the way to it: `latin-mass/2027-03-28/day`. Bookmarks and places store it, so it must not change. */
export function textIdOf(section: Section, ...path: readonly string[]): string {
  return [section, ...path].join('/');
}

export function routeOfText(textId: string): { section: Section; path: string[] } | undefined {
  const [first, ...path] = textId.split('/');
  const section = SECTIONS.find((each) => each === first);
  return section && { section, path };
}
