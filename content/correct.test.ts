import { scratchFolder } from '../test/scratchFolder';
import { loadCorrections } from './correct';

const load = (yaml) => loadCorrections(scratchFolder({ 'words.yaml': yaml }));
const correction = (rest) => `- in: up:hymn\n  language: pt\n  reason: Misprint\n  ${rest.join('\n  ')}\n`;
const MISPRINT = correction(['find: glôria', 'replace: glória']);

const apply = (corrections, text, language = 'pt') => corrections.apply(text, 'up:hymn', language);

it('replaces the words that it finds', () => {
  expect(apply(load(MISPRINT), 'A glôria do dia')).toBe('A glória do dia');
});

it('leaves another language alone', () => {
  expect(apply(load(MISPRINT), 'A glôria do dia', 'es')).toBe('A glôria do dia');
});

it('does not correct what another correction wrote', () => {
  const corrections = load(correction(['find: dia', 'replace: sol']) + correction(['find: sol', 'replace: céu']));
  expect(apply(corrections, 'O dia e o sol')).toBe('O sol e o céu');
});

it('refuses two corrections that overlap', () => {
  const corrections = load(MISPRINT + correction(['find: ria do', 'replace: ria deste']));
  expect(() => apply(corrections, 'A glôria do dia')).toThrow(/"ria do" overlaps "glôria"/);
});

it('stops the build for a correction whose fault upstream has mended', () => {
  const corrections = load(MISPRINT);
  apply(corrections, 'A glória do dia');
  expect(corrections.assertAllApplied).toThrow(/words\.yaml: up:hymn \(pt\) does not contain "glôria"/);
});

it.each(['words.yml', 'words.YAML'])('reads a file named %s', (name) => {
  expect(apply(loadCorrections(scratchFolder({ [name]: MISPRINT })), 'glôria')).toBe('glória');
});

it('refuses a file that it would otherwise pass over', () => {
  expect(() => loadCorrections(scratchFolder({ 'words.yaml.txt': MISPRINT }))).toThrow(
    /words\.yaml\.txt would not be read/,
  );
});

it.each(['', '# None yet.\n'])('finds no corrections in a file of %j', (yaml) => {
  expect(apply(load(yaml), 'glôria')).toBe('glôria');
});

it.each([
  ['Windows line ends', MISPRINT.replaceAll('\n', '\r\n')],
  ['a byte-order mark', `\ufeff${MISPRINT}`],
  ['accents apart from their letters', MISPRINT.normalize('NFD')],
  ['no-break spaces', MISPRINT.replaceAll(' ', '\u00a0')],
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
