import { PALETTES } from './theme';

// Relative luminance and contrast, as WCAG 2 defines them.
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s theme', (_, palette) => {
  it.each(['ink', 'muted', 'primary', 'label', 'rubric', 'chant', 'hushed'])(
    'gives %s text a contrast of 5 on every ground',
    (tone) => {
      const contrasts = [palette.page, palette.card, palette.tint].map((ground) => contrast(palette[tone], ground));
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(5);
    },
  );
});
