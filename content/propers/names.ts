// Several saints share one blank: "N. et N."
const BLANK = /(?<!\p{L})N\.(?:,? (?:et|and|y|e) N\.)?/gu;

export const hasBlank = (text: string): boolean => text.search(BLANK) >= 0;

/**
 * Puts a saint's name into a prayer of the Common. `names` has a plain line for the usual case,
 * and a line such as `Secreta=Hilárius` for each prayer whose Latin needs another.
 */
export function fillName(prayer: string, names: string, section: string): string {
  const forms = names.split('\n').map((line) => line.split('=').map((part) => part.trim()));
  const name = forms.find(([key]) => key === section)?.[1] ?? forms.find((form) => form.length === 1)?.[0];
  return name ? prayer.replace(BLANK, name) : prayer;
}
