const RULES: readonly [RegExp, string][] = [
  // The sources mark with these where the Office cuts a text short.
  [/[¶§•·]/g, ' '],
  // In hymns they bracket a vowel that singers elide.
  [/(?<=\p{L})\[(\p{Ll}{1,2})\]/gu, '$1'],
  [/\s+/g, ' '],

  [/(?<=^|[ (“])['`]/g, '‘'],
  [/['`´\u0092]/g, '’'],
  [/(?<=^|[ (])"/g, '“'],
  [/["\u0094]/g, '”'],

  [/ (?=[,.;:?!)\]»”])|(?<=[([«“¿¡]) /g, ''],
  [/(?<=[,;:?!])(?=\p{L})|(?<=\p{Ll}\.)(?=\p{Lu})/gu, ' '],
  [/ --?(?= |\p{L})|(?<=[,:;])-(?= )/gu, ' – '],
  [/ -(?=[,.;:]|$)/g, ' –'],
  // A colon stands after the dash that closes an aside.
  [/: –(?<=– [^–]+: –)/g, ' –:'],

  [/\.\.\.(?!\.)/g, '…'],
  // Of two stops, one goes. That of "N." or "etc." may rightly stand before another.
  [/(?<=[.?!])\.|[,;:](?=[.,;:])|(?<!\b\p{Lu}|etc)\.(?=[,;:])/gu, ''],
  [/(?<=[.?!…][»”])\.|,(?= –)/g, ''],
  [/ {2,}/g, ' '],
];

/** Mends spacing and doubled stops, and gives apostrophes, dashes and ellipses their printed forms. */
export function typeset(text: string): string {
  return text
    .split('\n')
    .map((line) => RULES.reduce((mended, [slip, right]) => mended.replace(slip, right), line).trim())
    .join('\n');
}
