import { scratchFolder } from '../test/scratchFolder';
import { loadCorrections } from './correct';

const load = (yaml) => loadCorrections(scratchFolder({ 'words.yaml': yaml }));
const correction = (rest) => `- in: up:hymn\n  language: pt\n  reason: Misprint\n  ${rest.join('\n  ')}\n`;
const MISPRINT = correction(['find: glôria', 'replace: glória']);

function apply(corrections, text, language = 'pt') {
  return corrections.apply({
    address: 'up:hymn',
    language,
    text,
    isGap: () => !text,
    read: (other) => `text of ${other}`,
  });
}

it('replaces the words that it finds', () => {
  expect(apply(load(MISPRINT), 'A glôria do dia')).toBe('A glória do dia');
});

it('leaves another language alone', () => {
  expect(apply(load(MISPRINT), 'A glôria do dia', 'es')).toBe('A glôria do dia');
});

it('puts another passage in the place of a wrong one', () => {
  expect(apply(load(correction(['find: dia', 'use: up:other'])), 'A glória do dia')).toBe('text of up:other');
});

it('fills a gap with our translation', () => {
  expect(apply(load(correction(['modelTranslation: Cantemos'])), undefined)).toBe('Cantemos');
});

it.each([
  ['whose fault upstream has mended', MISPRINT, /words\.yaml: up:hymn \(pt\) does not contain "glôria"/],
  ['whose gap upstream has filled', correction(['modelTranslation: Cantemos']), /is not a gap/],
])('stops the build for a correction %s', (_, yaml, complaint) => {
  const corrections = load(yaml);
  apply(corrections, 'A glória do dia');
  expect(corrections.assertAllApplied).toThrow(complaint);
});

it.each([
  ['Windows line ends', MISPRINT.replaceAll('\n', '\r\n')],
  ['a byte-order mark', `\ufeff${MISPRINT}`],
  ['accents apart from their letters', MISPRINT.normalize('NFD')],
  ['the language in capitals', MISPRINT.replace('pt', 'PT')],
])('reads a file saved with %s', (_, yaml) => {
  expect(apply(load(yaml), 'A glôria do dia')).toBe('A glória do dia');
});

it.each([
  ['another encoding', Buffer.from(MISPRINT, 'latin1'), /words\.yaml is not UTF-8/],
  ['a misspelt key', MISPRINT.replace('replace', 'replase'), /words\.yaml.*replase/s],
  ['a correction with no reason', MISPRINT.replace('  reason: Misprint\n', ''), /reason/],
  ['broken YAML', `${MISPRINT}\tuse: x`, /words\.yaml.*line 6/s],
])('names the cause when it meets %s', (_, yaml, complaint) => {
  expect(() => load(yaml)).toThrow(complaint);
});
